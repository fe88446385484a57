import { join } from "node:path";
import { chromium } from "@playwright/test";
import { colors } from "@pos/core/tokens";
import { appFolder } from "./expo";

// Lucide's hammer, small enough to survive Android's round mask. Usage: tsx scripts/draw-icon.ts CHROMIUM
const picture = `<body style="margin:0;background:${colors.brand}">
<svg viewBox="-12 -12 48 48" fill="none" stroke="${colors.cream}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">
<path d="m15 12-9.373 9.373a1 1 0 0 1-3.001-3L12 9M18 15l4-4M21.5 11.5l-1.914-1.914A2 2 0 0 1 19 8.172v-.344a2 2 0 0 0-.586-1.414l-1.657-1.657A6 6 0 0 0 12.516 3H9l1.243 1.243A6 6 0 0 1 12 8.485V10l2 2h1.172a2 2 0 0 1 1.414.586L18.5 14.5"/>
</svg>`;

async function drawIcon(): Promise<void> {
	const browser = await chromium.launch({ executablePath: process.argv[2] });
	const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
	await page.setContent(picture);
	await page.screenshot({ path: join(appFolder, "assets/icon.png") });
	await browser.close();
}

void drawIcon();
