import type { Permission } from "@pos/core/permissions";
import type { ComponentType } from "react";

export interface ScreenEntry {
	/** Under `/app`, such as `documents/:documentId`. Other params go in the query string. */
	path: string;
	/** Takes `ScreenProps<"Name">`, or nothing. */
	component: ComponentType<never>;
	permission: Permission;
	/** How to read a param that is not text from the URL. */
	parse?: Record<string, (text: string) => unknown>;
}

/** A feature's screens, by name. */
export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
