import type { ScreenName } from "./types";

/** The screens at the root of a tab. Every other screen opens on top of the tab that asked for it. */
// biome-ignore format: a list reads best in rows
export const tabRoots = [
	"Welcome", "Sale", "Inventory", "Inquiries", "Documents", "Purchases", "Contacts", "More",
] as const satisfies ScreenName[];
export type TabRoot = (typeof tabRoots)[number];

export const isTabRoot = (name: unknown): name is TabRoot => tabRoots.includes(name as TabRoot);

export const tabName = (root: TabRoot): string => `${root}Tab`;

/** The second step of first setup, which is shown with no rail or tabs. */
export const SETUP_SCREEN = "TaxSetup" satisfies ScreenName;
