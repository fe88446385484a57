import type { ImportReport } from "@pos/core/api/importing";
import { formatQuantity } from "@pos/core/format";
import { decimalMarks } from "@pos/core/importing/numbers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, Checkbox, Columns, Field, Section, Segmented } from "@/components/ui";
import { problemText } from "./ProblemList";
import type { ImportSession } from "./useImport";

/** What only the person knows: how to read `1.250`, whether prices include tax, and whether the stock was counted. */
export function ImportQuestions({
	report: { layout, problems },
	choices,
	choose,
}: Pick<ImportSession, "choices" | "choose"> & { report: ImportReport }): ReactNode {
	const { t } = useTranslation("importing");
	const aboutTheFile = problems.filter(
		({ outcome, code }) => (outcome === "blocked" || outcome === "notice") && code !== "ambiguous_number",
	);
	const keepColumns = { label: t("reading.keepColumns"), onPress: () => choose({ columns: layout.columns }) };
	const [hasPrices, hasStock] = ["price" in layout.columns, "stock" in layout.columns];
	return (
		<>
			{aboutTheFile.map((problem) => (
				<Banner
					action={problem.code === "repeated_heading" ? keepColumns : undefined}
					key={problem.code + problem.column}
					message={problemText(problem)}
					tone={problem.outcome === "blocked" ? "bad" : "info"}
				/>
			))}
			{layout.ambiguous.map(({ field, example, ...readings }) => {
				const question = t("reading.ambiguous", { field: t(`fields.${field}`), example });
				const asThousands = Math.max(Math.abs(readings.comma), Math.abs(readings.point));
				return (
					<Section hint={t("reading.ambiguousHint")} key={field} title={question}>
						<Segmented
							label={question}
							onChange={(mark) => choose({ decimalMarks: { ...choices.decimalMarks, [field]: mark } })}
							options={decimalMarks.map((mark) => ({
								value: mark,
								label: t(
									Math.abs(readings[mark]) === asThousands ? "reading.thousands" : "reading.decimals",
									{ value: formatQuantity(readings[mark]) },
								),
							}))}
							value={choices.decimalMarks?.[field]}
						/>
					</Section>
				);
			})}
			{(hasPrices || hasStock) && (
				<Card>
					<Columns gap="md" minWidth={280}>
						{hasPrices && (
							<Field label={t("reading.prices")}>
								<Segmented
									label={t("reading.prices")}
									onChange={(pricesIncludeTax) => choose({ pricesIncludeTax })}
									options={[
										{ value: true, label: t("reading.withTax") },
										{ value: false, label: t("reading.withoutTax") },
									]}
									value={choices.pricesIncludeTax ?? layout.pricesIncludeTax}
								/>
							</Field>
						)}
						{hasStock && (
							<Checkbox
								hint={t("reading.countHint")}
								label={t("reading.count")}
								onChange={(stockIsCount) => choose({ stockIsCount })}
								value={choices.stockIsCount ?? false}
							/>
						)}
					</Columns>
				</Card>
			)}
		</>
	);
}
