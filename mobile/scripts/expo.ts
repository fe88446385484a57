import { execFileSync } from "node:child_process";
import { join } from "node:path";

export const appFolder = join(__dirname, "..");

/** Runs Expo's command line with no network calls and no questions. */
export function expo(args: string[], cwd = appFolder): void {
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd,
		stdio: "inherit",
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
	});
}
