import { defineConfig } from "@playwright/test";
import { launchOptions } from "./e2e/support/chromium";

export default defineConfig({
	testDir: "e2e",
	outputDir: ".cache/e2e",
	fullyParallel: true,
	workers: 2,
	forbidOnly: !!process.env.CI,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		locale: "es-CR",
		timezoneId: "America/Costa_Rica",
		launchOptions: launchOptions(),
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
	},
	projects: [
		{ name: "tablet", grepInvert: /@phone/, use: { viewport: { width: 1280, height: 800 } } },
		{ name: "phone", grep: /@phone|@both/, use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
	],
});
