export interface PickedFile {
	name: string;
	bytes: Uint8Array;
}

export interface OutgoingFile extends PickedFile {
	mimeType: string;
}

export interface PickOptions {
	/** Media types to offer. Systems label P12, CSV and XML files unevenly, so the default is any file. */
	types?: string[];
	/** A larger file is refused before it is read. */
	maxMb?: number;
	multiple?: boolean;
}

export interface Files {
	/** Empty when the user cancels. */
	pick(options?: PickOptions): Promise<PickedFile[]>;
	/** A PNG or JPEG, or null when the user cancels. */
	pickImage(maxMb?: number): Promise<PickedFile | null>;
	/** A download in a browser; on a phone the share sheet, which offers saving. */
	save(file: OutgoingFile): Promise<void>;
	/** The share sheet, or a download in a browser that has none. */
	share(file: OutgoingFile): Promise<void>;
	/** The share sheet, or the clipboard in a browser that has none. */
	shareText(text: string): Promise<"shared" | "copied">;
	openUrl(url: string): Promise<void>;
}
