import { succeeds } from "./run.mjs";
import { installTools, type Tool } from "./test-tools";

interface Stage {
	name: string;
	command: string;
	needs?: Tool[];
}

const WITHOUT_XMLSEC = `-t "^(?!xmlsec1)"`;

const stages: Stage[] = [
	{ name: "Biome", command: "biome ci --error-on-warnings ." },
	{ name: "Types", command: "tsc -p . && tsc -p mobile && tsc -p storefront" },
	{ name: "Rules, sandbox and device sync", command: "vitest run --project units" },
	{ name: "Backend on SQLite", command: `vitest run --project sqlite ${WITHOUT_XMLSEC}` },
	{
		name: "Backend on PostgreSQL",
		command: `vitest run --project postgres ${WITHOUT_XMLSEC}`,
		needs: ["postgresql"],
	},
	{
		name: "Signatures against xmlsec1",
		command: "vitest run --project sqlite hacienda-xml -t ^xmlsec1",
		needs: ["xmlsec1"],
	},
	{ name: "The app under the iOS and Android presets", command: "npm test -w mobile" },
	{ name: "Android and iOS bundles and prebuild", command: "npm run check:native -w mobile" },
	{ name: "Browser", command: "playwright test", needs: ["chromium"] },
];

const missing = installTools();
const outcomes = stages.map(({ name, command, needs = [] }) => {
	const lacking = needs.filter((tool) => missing.includes(tool));
	if (lacking.length > 0)
		return { result: "skipped", note: `${name}: install ${lacking.join(" ")} (on Debian, with apt-get)` };
	console.log(`\n== ${name}`);
	const startedAt = Date.now();
	const result = succeeds(command) ? "passed" : "failed";
	return { result, note: `${name} (${Math.round((Date.now() - startedAt) / 1000)} s)` };
});

const count = (result: string): number => outcomes.filter((outcome) => outcome.result === result).length;
console.log(`\n${outcomes.map(({ result, note }) => `${result.padEnd(8)}${note}`).join("\n")}`);
console.log(`stages: ${count("passed")} passed, ${count("failed")} failed, ${count("skipped")} skipped`);
process.exitCode = count("failed") > 0 || (process.env.CI && count("skipped") > 0) ? 1 : 0;
