import { expect, test } from "vitest";
import { optOutAddress } from "../src/contacts/opt-outs";
import { testShop } from "./support/test-shop";

test("a cursor brings each contact added, changed or unsubscribed since, once", async () => {
	const shop = await testShop({ stage: "company" });
	const email = "obra@example.com";
	const [first, second] = [
		await shop.addContact({ email, marketingOptIn: true }),
		await shop.addContact({ email, marketingOptIn: true }),
	];
	let page = await shop.owner.get("/contacts/changes");
	expect(page).toMatchObject({ items: [first, second], fromStart: true, more: false });
	const next = async () => {
		page = await shop.owner.get(`/contacts/changes?cursor=${page.cursor}`);
		expect(page.fromStart).toBe(false);
		return page.items;
	};
	expect(await next()).toEqual([]);
	await shop.owner.patch(`/contacts/${first.id}`, { name: "Otro nombre" });
	expect(await next()).toEqual([{ ...first, name: "Otro nombre" }]);
	await shop.context.database.write((tx) => optOutAddress(tx, email));
	expect(await next()).toMatchObject([{ marketingOptIn: false }, { marketingOptIn: false }]);
	expect(await next()).toEqual([]);
});
