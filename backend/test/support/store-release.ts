// Stores a shop as this release writes it, for later releases to open: npx tsx backend/test/support/store-release.ts
import { readFileSync, writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { addBackup } from "../../src/operations/backup-folder";
import { fillShop } from "./busy-shop";
import { openShop } from "./shop";

const { version } = JSON.parse(readFileSync(new URL("../../../package.json", import.meta.url), "utf8"));
const target = (ending) => new URL(`../fixtures/releases/${version}${ending}`, import.meta.url);

const shop = await openShop();
const { screw, lines, ticket, waiting } = await fillShop(shop);
const facts = {
	storedAt: new Date(shop.clock.now()).toISOString(),
	secretKey: readFileSync(`${shop.settings.dataDir}/secret.key`, "utf8"),
	token: shop.owner.token,
	lines,
	stock: await shop.owner.get(`/stock/${screw.id}`),
	ticket,
	waitingId: waiting.id,
};
await shop.stop();
writeFileSync(target(".sqlite.gz"), gzipSync(readFileSync(await addBackup(shop.settings, "manual"))));
writeFileSync(target(".json"), `${JSON.stringify(facts, null, "\t")}\n`);
await shop.close();
