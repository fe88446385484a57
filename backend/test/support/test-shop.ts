import { inject, onTestFinished } from "vitest";
import { openShop } from "./shop";

export const postgresUrl = inject("postgresUrl");

/** A shop on the database that this run of the suite uses, closed when the test ends. */
export async function testShop(options = {}) {
	const shop = await openShop({ postgresUrl, ...options });
	onTestFinished(() => shop.close());
	return shop;
}
