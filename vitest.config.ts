import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const backendTests = ["backend/test/**/*.test.ts"];

export default defineConfig({
	resolve: { alias: { "@": fileURLToPath(new URL("mobile/src", import.meta.url)) } },
	test: {
		// Each test opens its own shop; loading the server anew for every file would double the run.
		isolate: false,
		// The default leaves a core free, which on two cores is half the machine.
		maxWorkers: "100%",
		testTimeout: 90_000,
		hookTimeout: 90_000,
		projects: [
			{
				extends: true,
				test: {
					name: "units",
					include: ["{core,sandbox,storefront,cli}/test/**/*.test.ts", "mobile/test/**/*.vitest.ts"],
				},
			},
			{ extends: true, test: { name: "sqlite", include: backendTests } },
			{
				extends: true,
				test: {
					name: "postgres",
					include: backendTests,
					globalSetup: "backend/test/support/postgres-setup.ts",
				},
			},
		],
	},
});
