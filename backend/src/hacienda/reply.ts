import { cleanLine, clip } from "@pos/core/text";
import { XmlDocument } from "libxml2-wasm";

const MAX_MESSAGE = 4000;

/** A finding is a row of `code, ""text"", row, column`. Accepted documents can have them too, as warnings. */
const FINDING = /(-?\d+),\s*""(.*?)"",\s*-?\d+,\s*-?\d+/gs;

function detailOf(reply: Uint8Array): string {
	try {
		const xml = XmlDocument.fromBuffer(reply);
		const detail = xml.get("/*/*[local-name()='DetalleMensaje']")?.content ?? "";
		xml.dispose();
		return detail;
	} catch {
		// The verdict comes beside the XML and stands without it.
		return "";
	}
}

/** What a MensajeHacienda says, one finding a line with its code after it. Null when it says nothing. */
export function messageOf(reply: Uint8Array): string | null {
	const detail = detailOf(reply);
	const findings = [...detail.matchAll(FINDING)].map(([, code, text = ""]) => `${cleanLine(text)} (${code})`);
	const message = findings.length ? findings.join("\n") : cleanLine(detail).replace(/^\.$/, "");
	return clip(message, MAX_MESSAGE) || null;
}
