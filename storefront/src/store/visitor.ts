import type { Language } from "@pos/core/locales/language";
import { create } from "zustand";
import { persist } from "zustand/middleware";

const REQUESTS_KEPT = 20;

interface Visitor {
	language: Language;
	contact: string;
	name: string;
	/** The links of the requests sent from this browser, newest first. */
	tokens: string[];
}

/** Spanish whatever the browser says: many phones in Costa Rica are set to English. */
export const useVisitor = create<Visitor>()(
	persist((): Visitor => ({ language: "es", contact: "", name: "", tokens: [] }), { name: "tienda.visitor" }),
);

export const rememberRequest = (token: string): void =>
	void useVisitor.setState(({ tokens }) => ({
		tokens: [...new Set([token, ...tokens])].slice(0, REQUESTS_KEPT),
	}));
