import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/**
 * Runs a command line from the project's root, and says whether it succeeded.
 * @param {string} command
 * @param {Record<string, string>} [env]
 * @returns {boolean}
 */
export const succeeds = (command, env = {}) =>
	spawnSync(command, { cwd: root, shell: true, stdio: "inherit", env: { ...process.env, ...env } }).status ===
	0;

/**
 * Ends this program if the command fails.
 * @param {string} command
 * @returns {void}
 */
export function run(command) {
	if (succeeds(command)) return;
	console.error(`This failed: ${command}`);
	process.exit(1);
}
