import { availableStock } from "@pos/core/catalog/stock-level";
import { formatQuantity } from "@pos/core/format";
import { canSupply } from "@pos/core/inquiries/public-product";
import { isServable } from "@pos/core/inquiries/states";
import { Refusal } from "@pos/core/refusal";
import { HOUR_MS } from "@pos/core/time";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import type { Flag } from "../db/stored";
import { changeHeld } from "../stock/ledger";
import { readHoldHours } from "../storefront/settings";
import { mailNews } from "./news";
import { findInquiry, type InquiryRecord, replaceLines, resolveLines, type Wanted } from "./records";
import { freeHeldStock, moveTo } from "./transitions";

interface HoldOrder {
	handledBy: string;
	mustTell: Flag;
	hours?: number;
	/** In place of what the customer asked for. */
	lines?: Wanted[];
}

/** Holds all the lines or none. On a hold that stands, it starts the time again. */
export async function confirmHold(
	context: Context,
	tx: Tx,
	inquiry: InquiryRecord,
	{ hours, lines: otherLines, ...changes }: HoldOrder,
): Promise<InquiryRecord> {
	const wanted = otherLines ?? inquiry.lines;
	if (!isServable(inquiry.status) || wanted.length === 0) throw new Refusal("inquiry_past_that");
	await freeHeldStock(tx, inquiry);
	const resolved = await resolveLines(tx.db, wanted);
	const short = resolved.find(({ product, qty }) => !canSupply(product, qty))?.product;
	if (short) {
		const available = formatQuantity(Math.max(0, availableStock(short)));
		throw new Refusal("hold_short", { productId: short.id, name: short.name, available });
	}
	await changeHeld(tx, wanted);
	const lines = otherLines ? await replaceLines(tx, inquiry, resolved) : inquiry.lines;
	const holdUntil = tx.now + (hours ?? (await readHoldHours(tx.db))) * HOUR_MS;
	const held = await moveTo(tx, { ...inquiry, lines }, "held", { ...changes, holdUntil });
	await mailNews(context, tx, held);
	return held;
}

/**
 * Closes a hold, or any inquiry, as sold and frees all that it held. Call it in the sale's transaction before the
 * stock moves, so that the buyer's own hold raises no warning. An unknown, cancelled or sold one is left alone.
 */
export async function completeHold(tx: Tx, holdId: string, documentId: string): Promise<void> {
	const inquiry = await findInquiry(tx.db, "id", holdId);
	if (inquiry && isServable(inquiry.status)) await moveTo(tx, inquiry, "sold", { documentId });
}
