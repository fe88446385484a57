import { parseArgs } from "node:util";
import { runStorm } from "./storm";

const { values } = parseArgs({
	options: {
		kills: { type: "string", default: "100" },
		seed: { type: "string", default: "1" },
		database: { type: "string", multiple: true, default: ["sqlite", "postgres"] },
	},
});

for (const database of values.database) {
	const { sales, kills, retries, hacienda, mail, postgres } = await runStorm({
		onPostgres: database === "postgres",
		kills: Number(values.kills),
		seed: Number(values.seed),
		onKill: (count) => count % 10 === 0 && console.log(`${database}: ${count} kills`),
	});
	console.log(
		`${database}: ${sales} sales (${retries} retries) through ${kills} kills, ${hacienda} outages of Hacienda, ${mail} of mail and ${postgres} of PostgreSQL.`,
		"Each is stored once and accepted, numbers have no gap, and stock equals its ledger.",
	);
}
