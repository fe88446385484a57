import type { CatalogItem } from "@pos/core/api/products";
import { unitSuffix } from "@pos/core/locales/units";
import { currentLanguage, i18n } from "@/lib/i18n";

/** The words around the field in which a product's count is typed. */
export const countedField = (item: CatalogItem): { label: string; hint?: string; suffix: string } => ({
	label: i18n.t("inventory:count.counted"),
	hint: item.held > 0 ? i18n.t("inventory:count.countedHint") : undefined,
	suffix: unitSuffix(item, currentLanguage()),
});
