import type { DocumentPickerAsset } from "expo-document-picker";
import type { Files, OutgoingFile } from "./files.types";
import { pickDocuments } from "./pickDocuments";

const DOWNLOAD_START_MS = 60_000;

const read = async ({ file }: DocumentPickerAsset): Promise<Uint8Array> =>
	new Uint8Array(await new Response(file).arrayBuffer());

const toFile = ({ name, bytes, mimeType }: OutgoingFile): File =>
	new File([new Uint8Array(bytes)], name, { type: mimeType });

async function save(file: OutgoingFile): Promise<void> {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(toFile(file));
	link.download = file.name;
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** False when the browser has no share sheet for this, or the tap that allowed it is too long ago. */
async function offer(data: ShareData): Promise<boolean> {
	if (!navigator.canShare?.(data)) return false;
	return navigator.share(data).then(
		() => true,
		(error: DOMException) => error.name === "AbortError",
	);
}

export const files: Files = {
	pick: (options) => pickDocuments(read, options),
	pickImage: async (maxMb) =>
		(await pickDocuments(read, { types: ["image/png", "image/jpeg"], maxMb }))[0] ?? null,
	save,
	async share(file) {
		if (!(await offer({ files: [toFile(file)] }))) await save(file);
	},
	async shareText(text) {
		if (await offer({ text })) return "shared";
		await navigator.clipboard.writeText(text);
		return "copied";
	},
	async openUrl(url) {
		window.open(url, "_blank", "noopener");
	},
};
