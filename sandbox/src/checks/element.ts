import { XmlDocument, XmlElement } from "libxml2-wasm";

/** A plain copy of an XML element: cheap to read many times, and valid after its document is freed. */
export type Element = { name: string; text: string; children: Element[] };

/** Parses a file for the length of `use`, then frees it: libxml2's memory is outside the garbage collector. */
export function withXml<Result>(file: Buffer, use: (xml: XmlDocument) => Result): Result {
	const xml = XmlDocument.fromBuffer(file);
	try {
		return use(xml);
	} finally {
		xml.dispose();
	}
}

export function childElements(parent: XmlElement): XmlElement[] {
	const elements: XmlElement[] = [];
	for (let node = parent.firstChild; node; node = node.next)
		if (node instanceof XmlElement) elements.push(node);
	return elements;
}

export function copyOf(element: XmlElement): Element {
	const { name } = element;
	if (name === "Signature") return { name, text: "", children: [] };
	const children = childElements(element).map(copyOf);
	return { name, text: children.length > 0 ? "" : element.content, children };
}

/** Every element at a path such as `Emisor/Nombre`. */
export function all(from: Element, path: string): Element[] {
	let found = [from];
	for (const name of path.split("/")) {
		const parents = found;
		found = [];
		for (const parent of parents)
			for (const child of parent.children) if (child.name === name) found.push(child);
	}
	return found;
}

export function textAt(from: Element, path: string): string {
	return all(from, path)[0]?.text ?? "";
}
