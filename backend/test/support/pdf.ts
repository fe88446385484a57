import { extractText, getDocumentProxy } from "unpdf";

/** What a reader of the PDF gets: the text of each page with single spaces, all of it together, and its pictures. */
export async function readPdf(bytes: Uint8Array) {
	const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 }));
	const pages = text.map((page) => page.replace(/\s+/g, " "));
	const images = Buffer.from(bytes).toString("latin1").split("/Subtype /Image").length - 1;
	return { pages, text: pages.join(" "), images };
}
