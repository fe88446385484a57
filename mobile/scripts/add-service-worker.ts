import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, sep } from "node:path";

const NOT_FOR_THE_PAGE = /(^sw\.js|^metadata\.json|\.(map|gz|br))$|^\./;

/** Writes `sw.js`, which keeps every file of the web build in the browser so that the app opens offline. */
export function addServiceWorker(buildFolder: string): void {
	const files = readdirSync(buildFolder, { recursive: true, encoding: "utf8" })
		.filter((file) => !NOT_FOR_THE_PAGE.test(file) && statSync(join(buildFolder, file)).isFile())
		.map((file) => file.replaceAll(sep, "/"))
		.sort();
	const worker = readFileSync(join(__dirname, "service-worker.js"), "utf8");
	const hash = createHash("sha256").update(worker);
	for (const file of files) hash.update(file).update(readFileSync(join(buildFolder, file)));
	const release = `const RELEASE = "${hash.digest("hex").slice(0, 16)}";`;
	writeFileSync(join(buildFolder, "sw.js"), `${release}\nconst FILES = ${JSON.stringify(files)};\n${worker}`);
}
