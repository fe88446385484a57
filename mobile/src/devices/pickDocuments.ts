import { Refusal } from "@pos/core/refusal";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import type { PickedFile, PickOptions } from "./files.types";

const BYTES_PER_MB = 1024 * 1024;

export function checkFileSize(size: number | undefined, maxMb = 100): void {
	if ((size ?? 0) > maxMb * BYTES_PER_MB) throw new Refusal("body_too_large", { limitMb: maxMb });
}

/** The part of picking files that a phone and a browser share. */
export async function pickDocuments(
	read: (asset: DocumentPickerAsset) => Promise<Uint8Array>,
	{ types, maxMb, multiple }: PickOptions = {},
): Promise<PickedFile[]> {
	const assets = (await getDocumentAsync({ type: types, multiple })).assets ?? [];
	for (const asset of assets) checkFileSize(asset.size, maxMb);
	return Promise.all(assets.map(async (asset) => ({ name: asset.name, bytes: await read(asset) })));
}
