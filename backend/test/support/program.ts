import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const PROGRAM = fileURLToPath(new URL("../../../cli/dist/main.js", import.meta.url));

export type Variables = Record<string, string | number | undefined>;

/** The built `hardware-pos`, with no setting but those given. `npm run build -w cli` makes it. */
function launch(args: string[], variables: Variables) {
	const given = Object.entries({ PORT: 0, ...variables }).filter(([, value]) => value !== undefined);
	const env = Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
	const child = spawn(process.execPath, [PROGRAM, ...args], { env, stdio: ["ignore", "pipe", "pipe"] });
	const run = { child, output: "", closed: once(child, "close") };
	for (const stream of [child.stdout, child.stderr]) {
		stream.setEncoding("utf8").on("data", (text: string) => {
			run.output += text;
		});
	}
	return run;
}

/** Runs a command to its end. One that wrongly goes on to serve is stopped. */
export async function runCommand(args: string[], variables: Variables) {
	const run = launch(args, variables);
	run.child.stdout.on("data", () => run.output.includes("Hardware POS is running") && run.child.kill());
	const [code] = await run.closed;
	return { code: code as number | null, output: run.output };
}

/** Starts a command that keeps running, and waits for the address that it prints. */
export async function startProgram(variables: Variables, args: string[] = []) {
	const run = launch(args, variables);
	const url = await new Promise<string>((resolve, reject) => {
		run.child.stdout.on("data", () => {
			const printed = /(?:Open the app +|running at )(\w+:\/\/[^/]+)/.exec(run.output)?.[1];
			if (printed) resolve(printed.replace("localhost", "127.0.0.1"));
		});
		run.closed.then(() => reject(new Error(run.output)), reject);
	});
	return {
		url,
		pid: run.child.pid,
		output: () => run.output,
		async stop(signal: NodeJS.Signals = "SIGTERM") {
			run.child.kill(signal);
			await run.closed;
		},
	};
}

interface ShopSettings {
	dataDir: string;
	databaseUrl?: string;
	sandbox: { url: string; haciendaUrl: string; smtpUrl: string };
}

/** Points the program at the data and the stand-ins of a test's shop. */
export const variablesOf = ({ dataDir, databaseUrl, sandbox }: ShopSettings): Variables => ({
	DATA_DIR: dataDir,
	DATABASE_URL: databaseUrl,
	SANDBOX_URLS: [sandbox.url, sandbox.haciendaUrl, sandbox.smtpUrl].join(),
});
