import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";
import type { Files, OutgoingFile } from "./files.types";
import { checkFileSize, pickDocuments } from "./pickDocuments";

async function share({ name, bytes, mimeType }: OutgoingFile): Promise<void> {
	const file = new File(Paths.cache, name.replace(/[^\w.-]/g, "_"));
	file.create({ overwrite: true });
	file.write(bytes);
	await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The picker hands over a copy in the cache, where a signing key must not stay. */
async function readAndDelete({ uri }: { uri: string }): Promise<Uint8Array> {
	const file = new File(uri);
	const bytes = await file.bytes();
	file.delete();
	return bytes;
}

export const files: Files = {
	pick: (options) => pickDocuments(readAndDelete, options),
	async pickImage(maxMb) {
		const { assets } = await launchImageLibraryAsync({
			mediaTypes: "images",
			// An iPhone's photos are HEIC unless it is asked for the compatible form.
			preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
		});
		const image = assets?.[0];
		if (!image) return null;
		checkFileSize(image.fileSize, maxMb);
		return { name: image.fileName ?? "image", bytes: await new File(image.uri).bytes() };
	},
	save: share,
	share,
	async shareText(message) {
		await Share.share({ message });
		return "shared";
	},
	openUrl: (url) => Linking.openURL(url),
};
