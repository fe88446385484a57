import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";

const workers = ["src", "../backend/src"].flatMap((dir) =>
	readdirSync(dir, { recursive: true, encoding: "utf8" })
		.filter((file) => file.endsWith(".worker.ts"))
		.map((file) => join(dir, file)),
);

rmSync("dist", { recursive: true, force: true });
// One flat folder, so that each worker sits beside the code that starts it.
await build({
	entryPoints: ["src/main.ts", ...workers],
	entryNames: "[name]",
	outdir: "dist",
	bundle: true,
	splitting: true,
	format: "esm",
	platform: "node",
	target: "node20",
	external: Object.keys(JSON.parse(readFileSync("../package.json", "utf8")).dependencies),
	logLevel: "warning",
});
