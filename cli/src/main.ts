#!/usr/bin/env node
import { Problem } from "./problem";
import { readSettings, type Settings } from "./settings";

interface Command {
	/** The names of its arguments. One in brackets is optional. */
	takes: string[];
	does: string;
	run(settings: Settings, ...values: string[]): Promise<void>;
}

const commands: Record<string, Command> = {
	serve: {
		takes: [],
		does: "Serve the API, the app and the public page (the default)",
		run: async (settings) => (await import("./commands/serve")).serve(settings),
	},
	demo: {
		takes: [],
		does: "Serve a made-up shop from ./data-demo, on port 4100 unless PORT is set",
		run: async () => (await import("./commands/demo")).demo(),
	},
	code: {
		takes: ["EMAIL"],
		does: "Print a sign-in code, for the day that mail fails",
		run: async (settings, email) => (await import("./commands/code")).printCode(settings, email),
	},
};

const usageOf = (name: string): string => [name, ...(commands[name]?.takes ?? [])].join(" ");

const help = `Usage: hardware-pos [command]

${Object.entries(commands)
	.map(([name, { does }]) => `  ${usageOf(name).padEnd(24)}${does}`)
	.join("\n")}

Settings are environment variables:
  PORT, HOST              Where to listen: 4000, 127.0.0.1
  SANDBOX_PORT            The practice mailbox, Hacienda and printer: PORT + 1
  DATA_DIR, BACKUP_DIR    What is stored: ./data, and backups inside it
  DATABASE_URL            PostgreSQL, in place of SQLite
  SECRET_KEY              The contents of secret.key, for servers that share a database
  TLS_CERT, TLS_KEY       Files with which to serve HTTPS
  TRUST_PROXY             The addresses of your reverse proxies
  SMTP_URL, PUBLIC_URL    The mail server, and the address used in links and for passkeys
  LOG_LEVEL               error, warn, info or debug: warn`;

async function main([name = "serve", ...values]: string[]): Promise<void> {
	if ([name, ...values].some((word) => ["--help", "-h"].includes(word)) || name === "help")
		return console.log(help);
	const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
	if (!command) throw new Problem(`There is no command "${name}". Try hardware-pos --help.`);
	const required = command.takes.filter((argument) => !argument.startsWith("["));
	if (values.length < required.length || values.length > command.takes.length)
		throw new Problem(`Usage: hardware-pos ${usageOf(name)}`);
	await command.run(readSettings(process.env), ...values);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
	console.error(error instanceof Problem ? error.message : error);
	process.exit(1);
});
