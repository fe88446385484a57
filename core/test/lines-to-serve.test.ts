import { expect, test } from "vitest";
import { cartFromInquiry } from "../src/selling/cart";

const tee = { productId: "tee", name: "Tee", qty: 4 };
const glue = { productId: "glue", name: "Pegamento", qty: 2 };
const elbow = { productId: "elbow", name: "Codo" };

test.each([
	["answered", [tee], { elbow: 4 }],
	["waiting", [tee], { elbow: 4 }],
	["answered", [], { elbow: 1 }],
	["answered", [tee, glue], { tee: 4, glue: 2, elbow: 1 }],
	["held", [glue], { glue: 2 }],
	["arrived", [tee], { tee: 4 }],
])(
	"a sale starts from the product offered instead, while that answer stands (%s, %#)",
	(status, lines, expected) => {
		const cart = cartFromInquiry("1", { status, lines, answer: { kind: "alternative", alternative: elbow } });
		expect(Object.fromEntries(cart.lines.map(({ productId, qty }) => [productId, qty]))).toEqual(expected);
	},
);
