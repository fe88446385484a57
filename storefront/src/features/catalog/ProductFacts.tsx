import type { PublicProduct } from "@pos/core/api/storefront";
import { formatMoney } from "@pos/core/format";
import { describeAvailability } from "@pos/core/inquiries/news";
import { unitSuffix } from "@pos/core/locales/units";
import type { ReactNode } from "react";
import { Badge } from "../../components/ui/Badge";
import { useWords } from "../../locales/words";
import { shop } from "../../services/queries";

const availabilityTones = { in: "good", low: "warning", out: "bad" } as const;

export function Availability({ product }: { product: PublicProduct }): ReactNode {
	const { language } = useWords();
	return (
		<Badge tone={availabilityTones[product.availability]}>{describeAvailability(product, language)}</Badge>
	);
}

export function Price({ amount, className = "" }: { amount: number; className?: string }): ReactNode {
	const { t } = useWords();
	return (
		<span className={`font-semibold whitespace-nowrap text-brand ${className}`}>
			{amount > 0 ? formatMoney(amount, shop.currency) : t("askPrice")}
		</span>
	);
}

export function PriceNote({ product }: { product: PublicProduct }): ReactNode {
	const { t, language } = useWords();
	if (product.priceWithTax === 0) return null;
	const byMeasure = product.unit !== "Unid" || product.unitLabel;
	return (
		<span className="text-right text-xs text-textMuted">
			{byMeasure ? t("perUnit", { unit: unitSuffix(product, language) }) : t("taxIncluded")}
		</span>
	);
}
