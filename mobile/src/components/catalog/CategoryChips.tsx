import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chips, Select } from "@/components/ui";
import { useCategories } from "@/services/sync/catalog";

/** Past this many, a row of chips is too long to look through. */
const MOST_CHIPS = 30;

interface CategoryChipsProps {
	/** Null for all. */
	value: string | null;
	onChange: (category: string | null) => void;
	/** For a screen where another row of chips already says "all". */
	allLabel?: string;
}

/** Draws nothing in a shop with no categories. */
export const CategoryChips = memo(function CategoryChips({
	allLabel,
	...choice
}: CategoryChipsProps): ReactNode {
	const { t } = useTranslation(["sale", "common"]);
	const categories = useCategories();
	if (categories.length === 0 && choice.value === null) return null;
	const label = t("search.category");
	const options = [
		{ value: null, label: allLabel ?? t("common:all") },
		...categories.map((category) => ({ value: category, label: category })),
	];
	return categories.length > MOST_CHIPS ? (
		<Select {...choice} hideLabel label={label} options={options} />
	) : (
		<Chips {...choice} label={label} options={options} />
	);
});
