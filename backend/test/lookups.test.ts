import { DAY_MS } from "@pos/core/time";
import { expect, test } from "vitest";
import { CABYS } from "./support/shop";
import { testShop } from "./support/test-shop";

test("check 12: with the rate service down the last cached rate is given as stale, and with none it must be typed", async () => {
	const shop = await testShop({ stage: "company", now: "2027-01-06T00:30:00Z" });
	const rate = () => shop.owner.get("/rates/usd-crc");
	await shop.sandbox.put("/rates", { mode: "down" });
	await expect(rate()).rejects.toMatchObject({ code: "rate_unavailable" });
	await shop.sandbox.put("/rates", { mode: "up", usdToCrc: 512.34 });
	expect(await rate()).toEqual({ date: "2027-01-05", usdToCrc: 512.34 });

	await shop.sandbox.put("/rates", { mode: "down" });
	shop.clock.advance(DAY_MS);
	await shop.restart();
	expect(await rate()).toEqual({ date: "2027-01-05", usdToCrc: 512.34, stale: true });
	await shop.sandbox.put("/rates", { mode: "up", usdToCrc: 500 });
	expect(await rate()).toEqual({ date: "2027-01-06", usdToCrc: 500 });
});

test("taxpayers, exemptions and CABYS codes come from Hacienda, and from the cache while it is down", async () => {
	const shop = await testShop({ stage: "company" });
	const paths = [
		"taxpayers/3-101-888888",
		"exemptions?number=al-00000009-27",
		`cabys?q=${CABYS}`,
		"cabys?q=cemento",
	];
	const askAll = () => Promise.all(paths.map((path) => shop.owner.get(`/lookups/${path}`)));
	const answers = await askAll();
	expect(answers).toMatchObject([
		{ idType: "legal", activities: [{ code: "4752.1" }] },
		{ holderIdNumber: "3101888888", exemption: { docType: "04", number: "AL-00000009-27", points: 9 } },
		{ items: [{ code: CABYS, taxRatePct: 13 }] },
		{
			items: expect.arrayContaining([
				expect.objectContaining({ description: expect.stringMatching(/cemento/i) }),
			]),
		},
	]);
	await expect(shop.owner.get("/lookups/taxpayers/3101888404")).rejects.toMatchObject({
		code: "taxpayer_not_found",
	});
	await expect(shop.owner.get("/lookups/exemptions?number=a%26b")).rejects.toMatchObject({
		code: "exemption_not_found",
	});

	await shop.sandbox.put("/authority", { mode: "offline" });
	shop.clock.advance(2 * DAY_MS);
	expect(await askAll()).toEqual(answers);
	await expect(shop.owner.get("/lookups/taxpayers/112340567")).rejects.toMatchObject({
		code: "lookup_unavailable",
	});
});

test("a CABYS catalogue loaded from a file is searched with Hacienda down, and a wrong file leaves it in place", async () => {
	const shop = await testShop({ stage: "company" });
	const load = (...rows) =>
		shop.owner.put("/lookups/cabys/catalogue", Buffer.from(`\ufeff${rows.join("\n")}`));
	const search = async (q) => (await shop.owner.get(`/lookups/cabys?q=${q}`)).items;
	await shop.sandbox.put("/authority", { mode: "offline" });
	const loaded = await load(
		"Categoría 8;Descripción;Categoría 9;Descripción;Impuesto",
		"01111000001;Trigo;111100000100;Trigo para siembra;0,01",
		"42944010301;Tornillos;4294401030100;Tornillos de acero;13%",
		"48171060701;Dental;4817106070100;Tornillos;Exento",
		"32210000000;Libros;3221000000000;Libros de albañilería;Exento",
	);
	expect(loaded.count).toBe(4);
	await expect(load("codigo;nombre", "TOR-08;Tornillo")).rejects.toMatchObject({
		code: "not_a_cabys_catalogue",
	});
	expect(await search("tornillo")).toEqual([
		{ code: "4294401030100", description: "Tornillos de acero", taxRatePct: 13 },
		{ code: "4817106070100", description: "Tornillos", taxRatePct: 0 },
	]);
	expect(await search("0111")).toMatchObject([{ code: "0111100000100", taxRatePct: 1 }]);
	expect(await search("albanileria")).toMatchObject([{ taxRatePct: 0 }]);
});
