import { factLine, type Receipt } from "./receipt";

/** The receipt as a chat message, for a sale that has no PDF yet. */
export const receiptMessage = (receipt: Receipt): string =>
	[
		[receipt.shop, receipt.title, factLine(receipt.number)],
		receipt.notices.map(({ title, text }) => `${title}: ${text}`),
		receipt.items.map((item) => `${item.quantity} · ${item.description}: ${item.total}`),
		[factLine(receipt.total)],
		receipt.link ? [receipt.link.url] : [],
	]
		.filter((lines) => lines.length > 0)
		.map((lines) => lines.join("\n"))
		.join("\n\n");
