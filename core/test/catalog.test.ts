import fc from "fast-check";
import { expect, test } from "vitest";
import { Catalog } from "../src/catalog/catalog";
import { isBelowMinimum } from "../src/catalog/stock-level";
import { TextIndex } from "../src/search/text-index";
import { catalogItem, catalogOf } from "./catalog-item";

const ids = (catalog, search) => catalog.search({ limit: 50, ...search }).items.map((item) => item.id);

const box = { id: "box", name: "Caja de 100", qty: 100, price: 900, barcode: "CAJA-1" };
const shop = catalogOf([
	catalogItem("longer", "Tornillo 10", { internalCode: "TOR-080", barcode: "74410000000179" }),
	catalogItem("screw", "Tornillo 8", { internalCode: "TOR-08", barcode: "7441000000017", packs: [box] }),
	catalogItem("upc", "Brocha", { internalCode: "0017", barcode: "755625024794" }),
	catalogItem("ean", "Ñandú de jardín", { internalCode: "17", extraBarcodes: ["0755625024800"] }),
	catalogItem("old", "Tornillo viejo", { internalCode: "TOR-01", barcode: "111", archived: true }),
]);

test("check 2: each of the three modes finds the product", () => {
	expect(ids(shop, { q: "tornillo 8" })).toEqual(["screw"]);
	expect(ids(shop, { q: "7441000000017", mode: "barcode" })).toEqual(["screw", "longer"]);
	expect(ids(shop, { q: "tor-08", mode: "code" })).toEqual(["screw", "longer"]);
	expect(ids(shop, { q: "TOR-08", mode: "barcode" })).toEqual([]);
	expect(ids(shop, { q: "7441000000017" })).toEqual(["screw"]);
	expect(ids(shop, { q: "TOR-080" })).toEqual(["longer"]);
});

test("case 20: leading zeros count in a code and not in a barcode", () => {
	const scans = ["0755625024794", "755625024800", "0017", "17", "017"];
	expect(scans.map((text) => shop.findByScan(text)?.item.id)).toEqual([
		"upc",
		"ean",
		"upc",
		"ean",
		undefined,
	]);
	expect(ids(shop, { q: "0755625024794", mode: "barcode" })).toEqual(["upc"]);
});

test("case 21: a barcode with a wrong check digit is found", () => {
	expect(shop.findByScan("7441000000017")).toEqual({ item: shop.get("screw"), pack: null });
});

test("case 23: a scan takes the exact code and never a longer one", () => {
	expect(shop.findByScan("TOR-08").item.id).toBe("screw");
	expect(shop.findByScan("TOR-0")).toBeNull();
	expect(shop.findByScan("")).toBeNull();
});

test("a filter that few pass lists them alphabetically, without the removed ones", () => {
	const items = Array.from({ length: 5000 }, (_, n) => catalogItem(`p${5000 - n}`, `Pieza ${5000 - n}`));
	const catalog = catalogOf(items);
	catalog.apply([], ["p2000"]);
	const filter = (item) => item.id.endsWith("000");
	expect(ids(catalog, { q: "", filter })).toEqual(["p1000", "p3000", "p4000", "p5000"]);
	expect(ids(catalog, { q: "", filter, offset: 1, limit: 2 })).toEqual(["p3000", "p4000"]);
});

test("a pack's barcode gives the pack", () => {
	expect(shop.findByScan(" caja-1 ")).toEqual({ item: shop.get("screw"), pack: box });
});

test("archived products are listed apart and never scanned", () => {
	expect(ids(shop, { q: "" })).toEqual(["upc", "ean", "screw", "longer"]);
	expect(ids(shop, { q: "tornillo", archived: true })).toEqual(["old"]);
	expect(ids(shop, { q: "TOR-01", mode: "code" })).toEqual([]);
	expect(shop.findByScan("111")).toBeNull();
});

const words =
	'Tornillo tornillos TORN. tuerca codo PVC para juego llave ajustable perico corta frío cortafrío 1/2" 1-1/2 10 10mm 2,5 % ,'.split(
		" ",
	);
const phrase = (maxLength, more = []) =>
	fc.array(fc.constantFrom(...words, ...more), { minLength: 1, maxLength }).map((parts) => parts.join(" "));
const code = fc.constantFrom("A", "a1", "A10", "10", "755625024794", "0755625024794");
const id = fc.nat(500).map((number) => `p${number}`);
const item = fc
	.tuple(
		id,
		phrase(5),
		fc.record({
			internalCode: code,
			extraBarcodes: fc.array(code, { maxLength: 2 }),
			category: fc.constantFrom(null, "Útiles", "útiles", "Zinc"),
			stock: fc.integer({ min: -1, max: 3 }),
			minStock: fc.nat(3),
			archived: fc.nat(5).map((number) => number === 1),
		}),
	)
	.map((parts) => catalogItem(...parts));
const batch = fc.tuple(
	fc.array(item, { maxLength: 200, size: "max" }),
	fc.array(id, { maxLength: 120, size: "max" }),
);
const search = fc.record({
	q: fc.oneof(phrase(3, ["t", "to", "tornilo", "francesa", "media", "zzz", ""]), code),
	mode: fc.constantFrom("name", "name", "code", "barcode"),
	archived: fc.boolean(),
	filter: fc.constantFrom(undefined, (each) => each.stock > 0),
	limit: fc.constant(1000),
});

test("the same products give the same answers, whatever way they came to be there", () => {
	const histories = fc.array(batch, { minLength: 3, maxLength: 8 });
	fc.assert(
		fc.property(histories, fc.array(search, { minLength: 25, maxLength: 25 }), (batches, searches) => {
			const edited = new Catalog();
			for (const [items, removedIds] of batches) {
				edited.apply(items, removedIds);
				edited.search(searches[0]);
			}
			const fresh = catalogOf([...edited.values()].reverse());
			for (const each of searches) {
				const all = ids(fresh, each);
				expect(ids(edited, each)).toEqual(all);
				expect(edited.findByScan(each.q)).toEqual(fresh.findByScan(each.q));
				const page = edited.search({ ...each, offset: 3, limit: 4 });
				expect([page.items.map((found) => found.id), page.more]).toEqual([all.slice(3, 7), all.length > 7]);
			}
			const active = [...edited.values()].filter((each) => !each.archived);
			expect(ids(edited, { q: "", limit: 1000 }).toSorted()).toEqual(
				active.map((each) => each.id).toSorted(),
			);
			expect(edited.categories()).toEqual(
				["Útiles", "útiles", "Zinc"].filter((name) => active.some((each) => each.category === name)),
			);
			expect(edited.counts()).toEqual({
				belowMinimum: active.filter(isBelowMinimum).length,
				out: active.filter((each) => each.stock <= 0).length,
			});
			edited.apply(
				[],
				[...edited.values()].map((each) => each.id),
			);
			expect(searches.flatMap((each) => ids(edited, each))).toEqual([]);
		}),
		{ seed: 3, numRuns: 40 },
	);
});

test("names left for later change no answer", () => {
	const top = fc.record({ q: fc.constant(""), limit: fc.integer({ min: 1, max: 60 }) });
	const step = fc.tuple(batch, fc.nat(60), fc.oneof(top, top, search));
	fc.assert(
		fc.property(fc.array(step, { minLength: 2, maxLength: 6 }), (steps) => {
			const [eager, lazy] = [new Catalog(), new Catalog()];
			for (const [[items, removedIds], count, asked] of steps) {
				eager.apply(items, removedIds);
				lazy.apply(items, removedIds, { namesLater: true });
				lazy.readNames(count);
				expect(lazy.search(asked)).toEqual(eager.search(asked));
			}
			while (lazy.readNames(7));
			expect(ids(lazy, { q: "", limit: 1000 })).toEqual(ids(eager, { q: "", limit: 1000 }));
		}),
		{ seed: 4, numRuns: 40 },
	);
});

test("a name with any text in it matches itself in full, and can be removed", () => {
	const sizeLike = fc.string({ unit: fc.constantFrom(...'12/.,-x"½ ma'), maxLength: 30 });
	fc.assert(
		fc.property(fc.oneof(fc.string({ unit: "binary" }), sizeLike), (text) => {
			const name = `Tubo ${text}`;
			const index = new TextIndex();
			index.set("only", name, "found");
			expect(index.search(name, 1, { nearest: false })).toEqual(["found"]);
			index.delete("only");
			expect(index.search(name, 1)).toEqual([]);
		}),
		{ seed: 3, numRuns: 1500 },
	);
});
