import { randomUUID } from "node:crypto";
import { parseInput } from "@pos/core/api/issues";
import { newPurchaseSchema } from "@pos/core/api/purchases";
import type { Intake, SupplierInvoice } from "@pos/core/api/supplier-invoices";
import { Refusal } from "@pos/core/refusal";
import { bringsGoods, isReadyForStock, needsDayRate, unitCostOf, unitsOf } from "@pos/core/suppliers/goods";
import { shopDay } from "@pos/core/time";
import { readCompany } from "../company/company";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { inChunks, storeQuantity } from "../db/stored";
import { found } from "../http/errors";
import { usdRate } from "../lookups/rate";
import { recordPurchase } from "../purchases/record";
import { readSummary } from "./store";

export interface Receiving extends Intake {
	userId: string;
	usdToCrc: number | null;
}

/** The day's rate, when the invoice's own is not enough. It may call Hacienda, so it comes before the write. */
export async function dayRateFor(context: Context, id: string): Promise<number | null> {
	const { read } = context.database;
	const invoice = await readSummary(read, id, context.clock.now());
	if (!needsDayRate(invoice, (await readCompany(read)).currency)) return null;
	return (await usdRate(context))?.usdToCrc ?? null;
}

/** Records one purchase of the matched lines that are not yet in stock. Tells whether there were any. */
export async function receiveGoods(
	tx: Tx,
	invoice: SupplierInvoice,
	{ lines: counted, userId, usdToCrc }: Receiving,
): Promise<boolean> {
	const { currency } = await readCompany(tx.db);
	const arrived = new Map((counted ?? invoice.lines).map(({ number, qty }) => [number, qty]));
	const goods = invoice.lines.filter(isReadyForStock).flatMap((line) => {
		const { productId, packSize } = found(line.match);
		const qty = unitsOf(arrived.get(line.number) ?? 0, packSize);
		if (qty === 0) return [];
		const unitCost = unitCostOf({ ...line, packSize }, invoice, { currency, usdToCrc });
		if (unitCost === null) throw new Refusal("cost_needs_rate");
		return { number: line.number, productId, packSize, qty, unitCost };
	});
	if (goods.length === 0) return false;

	const purchase = parseInput(newPurchaseSchema, {
		id: randomUUID(),
		supplierId: invoice.supplierId,
		date: shopDay(invoice.receivedAt),
		reference: invoice.consecutive,
		lines: goods,
	});
	await recordPurchase(tx, purchase, userId);
	for (const { number, productId, packSize } of goods) {
		await tx.db
			.updateTable("supplierLines")
			.set({ purchaseId: purchase.id, productId, packSize: storeQuantity(packSize) })
			.where("invoiceId", "=", invoice.id)
			.where("number", "=", number)
			.execute();
	}
	return true;
}

export async function addToStock(tx: Tx, invoice: SupplierInvoice, receiving: Receiving): Promise<void> {
	if (!bringsGoods(invoice)) throw new Refusal("invoice_brings_no_goods");
	const isRepeat = invoice.lines.some((line) => line.purchaseId !== null);
	if (!(await receiveGoods(tx, invoice, receiving)) && !isRepeat) throw new Refusal("no_line_matched");
}

async function assertLinkable(tx: Tx, invoice: SupplierInvoice, purchaseId: string): Promise<void> {
	if (!bringsGoods(invoice)) throw new Refusal("invoice_brings_no_goods");
	const { reversedAt, lineOf } = found(
		await tx.db
			.selectFrom("purchases")
			.leftJoin("supplierLines", "purchaseId", "purchases.id")
			.select(["reversedAt", "invoiceId as lineOf"])
			.where("purchases.id", "=", purchaseId)
			.limit(1)
			.executeTakeFirst(),
	);
	if (reversedAt !== null || lineOf !== null) throw new Refusal("purchase_not_linkable");
}

/** Lets a purchase that was typed in stand for the lines that did not enter from the XML. Moves no stock. */
export async function linkPurchase(
	tx: Tx,
	invoice: SupplierInvoice,
	purchaseId: string | null,
): Promise<void> {
	if (purchaseId === invoice.linkedPurchaseId) return;
	if (purchaseId) await assertLinkable(tx, invoice, purchaseId);
	const lines = invoice.lines.filter((line) => [null, invoice.linkedPurchaseId].includes(line.purchaseId));
	if (lines.length === 0) throw new Refusal("line_already_in_stock");
	for (const numbers of inChunks(lines.map((line) => line.number))) {
		await tx.db
			.updateTable("supplierLines")
			.set({ purchaseId, productId: null, packSize: null })
			.where("invoiceId", "=", invoice.id)
			.where("number", "in", numbers)
			.execute();
	}
}
