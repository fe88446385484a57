import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { NewProduct, ProductChanges } from "@pos/core/api/products";
import { barcodeKey, barcodesOf, codeKey } from "@pos/core/catalog/codes";
import { Refusal } from "@pos/core/refusal";
import { sql } from "kysely";
import type { Tx } from "../db/database";
import { inChunks, storeAmount } from "../db/stored";
import { found } from "../http/errors";
import { moveStock } from "../stock/ledger";
import { reserveVersions } from "./changes";
import { loadProducts, type ProductDefinition, type StoredProduct, toRow } from "./product-rows";

export type ProductWrite = { create: NewProduct } | { id: string; changes: ProductChanges };

interface Draft {
	product: ProductDefinition;
	before: StoredProduct | undefined;
	openingStock: number;
}

const blankProduct: ProductDefinition = {
	id: "",
	name: "",
	internalCode: "",
	barcode: null,
	extraBarcodes: [],
	cabys: null,
	unit: "Unid",
	unitLabel: null,
	price: 0,
	openPrice: false,
	taxRatePct: 13,
	cost: 0,
	packs: [],
	category: null,
	location: null,
	supplierId: null,
	minStock: 0,
	isService: false,
	hidden: false,
	archived: false,
};

function withChanges(product: ProductDefinition, changes: ProductChanges): ProductDefinition {
	// Copying first and then assigning keeps one object shape, which matters at 100,000 products.
	const changed = { ...product };
	for (const [field, value] of Object.entries(changes)) {
		if (value !== undefined && field in changed) (changed as Record<string, unknown>)[field] = value;
	}
	changed.packs =
		changes.packs?.map((pack) => ({ ...pack, id: pack.id ?? randomUUID(), barcode: pack.barcode ?? null })) ??
		product.packs;
	return changed;
}

function toDraft(write: ProductWrite, stored: Map<string, StoredProduct>): Draft {
	if ("changes" in write) {
		const before = found(stored.get(write.id));
		return { product: withChanges(before, write.changes), before, openingStock: 0 };
	}
	const { id = randomUUID(), stock = 0 } = write.create;
	const before = stored.get(id);
	// The same id again is a repeat of the first request.
	if (before) return { product: before, before, openingStock: 0 };
	return {
		product: withChanges({ ...blankProduct, id }, write.create),
		before,
		openingStock: stock,
	};
}

async function refuseTakenCodes(tx: Tx, products: ProductDefinition[]): Promise<void> {
	const keys = products.map((product) => codeKey(product.internalCode));
	const rows = await tx.db
		.selectFrom("products")
		.select(["codeKey", "id", "name"])
		.where("codeKey", "in", keys)
		.execute();
	const holders = new Map<string, { id: string; name: string }>(rows.map((row) => [row.codeKey, row]));
	for (const product of products) {
		const { internalCode } = product;
		const holder = holders.get(codeKey(internalCode));
		if (holder && holder.id !== product.id) {
			throw new Refusal("duplicate_internal_code", {
				field: "internalCode",
				internalCode,
				name: holder.name,
			});
		}
		holders.set(codeKey(internalCode), product);
	}
}

const barcodeField = (product: ProductDefinition, barcode: string): string =>
	product.extraBarcodes.includes(barcode)
		? "extraBarcodes"
		: product.barcode === barcode
			? "barcode"
			: "packs";

async function claimBarcodes(tx: Tx, drafts: Draft[]): Promise<void> {
	const editedIds = drafts.filter((draft) => draft.before).map((draft) => draft.product.id);
	if (editedIds.length > 0) await tx.db.deleteFrom("barcodes").where("productId", "in", editedIds).execute();
	const claims = drafts.flatMap(({ product }) =>
		barcodesOf(product).map((barcode) => ({ product, barcode })),
	);
	for (const chunk of inChunks(claims)) {
		const granted = await tx.db
			.insertInto("barcodes")
			.values(chunk.map(({ product, barcode }) => ({ key: barcodeKey(barcode), productId: product.id })))
			.onConflict((conflict) => conflict.doNothing())
			.returning("key")
			.execute();
		const keys = new Set(granted.map((row) => row.key));
		const refused = chunk.find(({ barcode }) => !keys.delete(barcodeKey(barcode)));
		if (!refused) continue;
		const { barcode, product } = refused;
		const { name } = await tx.db
			.selectFrom("barcodes")
			.innerJoin("products", "products.id", "barcodes.productId")
			.select("name")
			.where("key", "=", barcodeKey(barcode))
			.executeTakeFirstOrThrow();
		throw new Refusal("duplicate_barcode", { field: barcodeField(product, barcode), barcode, name });
	}
}

/** A device that was offline may still sell at these. */
async function keepPastPrices(tx: Tx, drafts: Draft[], firstVersion: number): Promise<void> {
	const replaced = drafts.flatMap(({ product, before }, place) => {
		if (!before) return [];
		const packs = before.packs.filter(
			(old) => !product.packs.some((pack) => pack.id === old.id && pack.price === old.price),
		);
		return [...(before.price === product.price ? [] : [{ id: null, price: before.price }]), ...packs].map(
			(old) => ({
				productId: product.id,
				packId: old.id,
				price: storeAmount(old.price),
				untilVersion: firstVersion + place,
				untilTime: tx.now,
			}),
		);
	});
	for (const chunk of inChunks(replaced)) await tx.db.insertInto("pastPrices").values(chunk).execute();
}

async function writeDrafts(tx: Tx, drafts: Draft[], userId: string): Promise<void> {
	await refuseTakenCodes(
		tx,
		drafts.map((draft) => draft.product),
	);
	const firstVersion = await reserveVersions(tx, drafts.length);
	const rows = drafts.map(({ product }, place) => toRow(product, firstVersion + place));
	const replacements = Object.keys(rows[0] ?? {})
		.filter((column) => column !== "id")
		.map((column) => [column, sql.ref(`excluded.${column}`)]);
	await tx.db
		.insertInto("products")
		.values(rows)
		.onConflict((conflict) => conflict.column("id").doUpdateSet(Object.fromEntries(replacements)))
		.execute();
	await claimBarcodes(tx, drafts);
	await keepPastPrices(tx, drafts, firstVersion);
	const opened = drafts.filter((draft) => draft.openingStock !== 0);
	await moveStock(
		tx,
		{ userId },
		opened.map((draft) => ({ productId: draft.product.id, kind: "opening", qty: draft.openingStock })),
	);
}

/** Creates and edits products, each named at most once, and returns their ids. An edit never touches stock. */
export async function saveProducts(
	tx: Tx,
	writes: readonly ProductWrite[],
	userId: string,
): Promise<string[]> {
	const stored = await loadProducts(
		tx.db,
		writes.flatMap((write) => ("changes" in write ? write.id : (write.create.id ?? []))),
	);
	const drafts = writes.map((write) => toDraft(write, stored));
	const changed = drafts.filter(({ product, before }) => !isDeepStrictEqual(product, before));
	for (const chunk of inChunks(changed)) await writeDrafts(tx, chunk, userId);
	return drafts.map((draft) => draft.product.id);
}
