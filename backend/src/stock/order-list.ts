import { setImmediate as nextTurn } from "node:timers/promises";
import { NO_SUPPLIER, type OrderLine, type SupplierOrder } from "@pos/core/api/reorder";
import { availableStock } from "@pos/core/catalog/stock-level";
import { unitSuffix } from "@pos/core/locales/units";
import { sum } from "@pos/core/money";
import { valueAtCost } from "@pos/core/stock/cost";
import { RECENT_DAYS, suggestedQuantity } from "@pos/core/stock/reorder";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { inChunks } from "../db/stored";
import { waitingDemand } from "../inquiries/demand";
import type { WrittenRow } from "../spreadsheets/write-csv";
import type { Pace } from "./recent-sales";

const PRODUCTS_PER_TURN = 1000;
const MAX_LINES_SHOWN = 500;

type Order = SupplierOrder & { lines: OrderLine[] };

async function namedInOrder(db: Db, orders: Map<string | null, Order>): Promise<Order[]> {
	for (const ids of inChunks([...orders.keys()].filter((id) => id !== null))) {
		for (const { id, name } of await db
			.selectFrom("contacts")
			.select(["id", "name"])
			.where("id", "in", ids)
			.execute()) {
			(orders.get(id) as Order).supplierName = name;
		}
	}
	return [...orders.values()].sort(
		({ supplierName: a }, { supplierName: b }) =>
			Number(a === null) - Number(b === null) || (a ?? "").localeCompare(b ?? "", "es"),
	);
}

/** What to order, by supplier; only one supplier's when `supplier` is given. */
export async function gatherOrders(
	{ catalog, database }: Context,
	pace: Pace,
	supplier?: string,
): Promise<Order[]> {
	const waiting = await waitingDemand(database.read);
	const orders = new Map<string | null, Order>();
	for (const products of inChunks([...catalog.products.values()], PRODUCTS_PER_TURN)) {
		for (const product of products) {
			const { id, name, internalCode, unit, unitLabel, minStock, supplierId, cost } = product;
			if (product.archived || product.isService) continue;
			if (supplier && supplier !== (supplierId ?? NO_SUPPLIER)) continue;
			const available = availableStock(product);
			const waitingQty = waiting.get(id)?.qty ?? 0;
			const qty = suggestedQuantity({ available, minStock, waitingQty, soldPerDay: pace.soldPerDay(id) });
			if (qty === 0) continue;
			const order = orders.get(supplierId) ?? {
				supplierId,
				supplierName: null,
				lineCount: 0,
				total: 0,
				lines: [],
			};
			orders.set(supplierId, order);
			order.total = sum([order.total, valueAtCost({ qty, unitCost: cost })]);
			order.lineCount = order.lines.push({
				productId: id,
				name,
				internalCode,
				unit,
				unitLabel,
				available,
				minStock,
				soldRecently: pace.sold(id),
				waitingQty,
				suggestedQty: qty,
				unitCost: cost,
			});
		}
		await nextTurn();
	}
	return namedInOrder(database.read, orders);
}

/** What customers wait for, then what sells most. Only those few need sorting, however long the list. */
export function mostUrgent(lines: OrderLine[]): OrderLine[] {
	const isWanted = (line: OrderLine): boolean => line.waitingQty > 0 || line.soldRecently > 0;
	const wanted = lines
		.filter(isWanted)
		.sort((a, b) => b.waitingQty - a.waitingQty || b.soldRecently - a.soldRecently);
	return wanted.concat(lines.filter((line) => !isWanted(line))).slice(0, MAX_LINES_SHOWN);
}

// biome-ignore format: one row
const HEADINGS = ["proveedor", "codigo", "nombre", "pedir", "unidad", "costo", "disponible", "minimo", `vendido en ${RECENT_DAYS} dias`, "en espera"];

export async function* orderRows(orders: Order[]): AsyncGenerator<WrittenRow[]> {
	yield [HEADINGS];
	for (const { supplierName, lines } of orders) {
		for (const chunk of inChunks(lines)) {
			yield chunk.map((line) => [
				supplierName,
				line.internalCode,
				line.name,
				line.suggestedQty,
				unitSuffix(line, "es"),
				line.unitCost,
				line.available,
				line.minStock,
				line.soldRecently,
				line.waitingQty,
			]);
			await nextTurn();
		}
	}
}
