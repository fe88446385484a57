import { type Fact, factLine, type Receipt, type ReceiptItem } from "./receipt";

export type Emphasis = "plain" | "bold" | "large";

/** A receipt as one narrow column, for a printer, a page or the preview on a screen. */
export type SlipBlock =
	| { kind: "text"; text: string; centred: boolean; emphasis: Emphasis }
	| { kind: "pair"; left: string; right: string; emphasis: Emphasis }
	| { kind: "qr"; url: string }
	| { kind: "rule" };

const rule: SlipBlock = { kind: "rule" };

const left = (text: string, emphasis: Emphasis = "plain"): SlipBlock => ({
	kind: "text",
	text,
	centred: false,
	emphasis,
});

const centred = (text: string, emphasis: Emphasis = "plain"): SlipBlock => ({
	kind: "text",
	text,
	centred: true,
	emphasis,
});

export const pair = ({ label, value }: Fact, emphasis: Emphasis = "plain"): SlipBlock => ({
	kind: "pair",
	left: label,
	right: value,
	emphasis,
});

const plainCentred = (lines: readonly string[]): SlipBlock[] => lines.map((line) => centred(line));

/** Parts with nothing in them get no rule. */
const ruled = (...parts: SlipBlock[][]): SlipBlock[] =>
	parts
		.filter((part) => part.length > 0)
		.flatMap((part) => [rule, ...part])
		.slice(1);

/** A 50-character key fits no roll, and reads better in equal halves than broken at the edge. */
const keyHalves = (key: string): string[] => [key.slice(0, 25), key.slice(25)];

function itemBlocks(item: ReceiptItem, headings: Receipt["headings"]): SlipBlock[] {
	const { discount, tax, exemption } = item;
	const steps: (Fact | null)[] = [
		{ label: `${item.quantity} × ${item.unitPrice}`, value: item.gross },
		discount && { label: `${headings.discount} ${discount.label}`, value: discount.value },
		{ label: `${headings.tax} ${tax.label}${exemption ? `, ${exemption.label}` : ""}`, value: tax.value },
	];
	return [
		left(item.description, "bold"),
		left(item.codes),
		...steps.flatMap((step) => (step ? [pair(step)] : [])),
	];
}

export function slipBlocks(receipt: Receipt): SlipBlock[] {
	const { key, link, legend } = receipt;
	return ruled(
		[centred(receipt.shop, "large"), ...plainCentred([...receipt.issuerLines, ...receipt.headerLines])],
		receipt.notices.flatMap(({ title, text }) => [centred(`*** ${title} ***`, "bold"), centred(text)]),
		[
			centred(receipt.title.toUpperCase(), "bold"),
			...plainCentred([factLine(receipt.number), ...(key ? [`${key.label}:`, ...keyHalves(key.value)] : [])]),
		],
		...receipt.sections.map(({ title, facts }, place) => [
			...(place > 0 ? [left(title, "bold")] : []),
			...facts.map((fact) => left(factLine(fact))),
		]),
		receipt.items.flatMap((item) => itemBlocks(item, receipt.headings)),
		[...receipt.sums.map((fact) => pair(fact)), pair(receipt.total, "large")],
		receipt.settlement.map((fact) => pair(fact)),
		plainCentred(receipt.footerLines),
		[
			...(link ? [{ kind: "qr", url: link.url } as const, centred(link.caption)] : []),
			...(legend ? [centred(legend)] : []),
		],
	);
}
