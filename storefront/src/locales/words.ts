import type { FieldIssue } from "@pos/core/api/issues";
import { fillIn, type Language } from "@pos/core/locales/language";
import { commonRefusals } from "@pos/core/locales/refusals/common";
import { inquiriesRefusals } from "@pos/core/locales/refusals/inquiries";
import type { RefusalTable } from "@pos/core/locales/refusals/table";
import { ShopRefusal } from "../services/api";
import { useVisitor } from "../store/visitor";
import { en } from "./en";
import { es } from "./es";

const texts = { es, en };
const refusals: RefusalTable = { ...commonRefusals, ...inquiriesRefusals };

interface Words {
	language: Language;
	t(key: keyof typeof es, facts?: Record<string, unknown>): string;
	explain(problem: Error | FieldIssue): string;
}

export function useWords(): Words {
	const language = useVisitor((visitor) => visitor.language);
	const { unreachable } = texts[language];
	return {
		language,
		t: (key, facts) => fillIn(texts[language][key], facts),
		explain: (problem) =>
			problem instanceof ShopRefusal || !(problem instanceof Error)
				? fillIn(refusals[problem.code]?.[language] ?? unreachable, problem.details)
				: unreachable,
	};
}
