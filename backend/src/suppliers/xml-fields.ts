import { MAX_AMOUNT, r5 } from "@pos/core/money";
import { Refusal } from "@pos/core/refusal";
import { cleanLine } from "@pos/core/text";
import { XmlElement } from "libxml2-wasm";

/** The schema's decimal: `.00` and `+5.` are valid, a comma or an exponent is not. */
const DECIMAL = /^\+?(\d+\.?\d*|\.\d+)$/;

/** An element's children by local name, so that neither prefixes nor the version's namespace matter. */
export class Fields {
	private readonly children = new Map<string, XmlElement[]>();

	constructor(private readonly element: XmlElement) {
		for (const child of element.find("*")) {
			if (!(child instanceof XmlElement)) continue;
			const namesakes = this.children.get(child.name);
			if (namesakes) namesakes.push(child);
			else this.children.set(child.name, [child]);
		}
	}

	refuse(name: string): never {
		const { line } = this.first(name) ?? this.element;
		throw new Refusal("xml_bad_field", { element: `${this.element.name}/${name}`, line });
	}

	count(name: string): number {
		return this.children.get(name)?.length ?? 0;
	}

	groups(name: string): Fields[] {
		return (this.children.get(name) ?? []).map((child) => new Fields(child));
	}

	optionalGroup(name: string): Fields | undefined {
		const child = this.first(name);
		return child && new Fields(child);
	}

	group(name: string): Fields {
		return this.optionalGroup(name) ?? this.refuse(name);
	}

	/** Empty when the element is missing. */
	optionalText(name: string): string {
		return cleanLine(this.first(name)?.content.replace(/\s+/g, " ") ?? "");
	}

	text(name: string, pattern = /./): string {
		const text = this.optionalText(name);
		return pattern.test(text) ? text : this.refuse(name);
	}

	number(name: string, max = MAX_AMOUNT): number {
		const text = this.text(name, DECIMAL).replace("+", "");
		return Number(text) <= max ? r5(text) : this.refuse(name);
	}

	/** 0 when the element is missing or empty. */
	optionalNumber(name: string): number {
		return this.optionalText(name) ? this.number(name) : 0;
	}

	private first(name: string): XmlElement | undefined {
		return this.children.get(name)?.[0];
	}
}
