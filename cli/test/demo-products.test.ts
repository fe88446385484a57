import { newProductSchema } from "@pos/core/api/products";
import { priceWithTax, r2 } from "@pos/core/money";
import { expect, test } from "vitest";
import { madeUpProducts } from "../src/demo/products";

const products = madeUpProducts(3000, 7);

test("made-up products are valid, with codes of their own and round shelf prices", () => {
	expect(products.map((product) => newProductSchema.parse(product))).toEqual(products);
	const codes = products
		.flatMap(({ internalCode, barcode, packs = [] }) => [
			internalCode,
			barcode,
			...packs.map((pack) => pack.barcode),
		])
		.filter(Boolean);
	expect(new Set(codes).size).toBe(codes.length);
	expect(products.filter((product) => r2(priceWithTax(product.price, 13)) % 5 !== 0)).toEqual([]);
	expect(products.at(-1)).toMatchObject({ isService: true, openPrice: true });
});

test("a seed always gives the same products", () => {
	expect(madeUpProducts(3000, 7)).toEqual(products);
	expect(madeUpProducts(3000, 8)).not.toEqual(products);
});
