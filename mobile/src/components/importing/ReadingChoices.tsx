import type { ImportLayout } from "@pos/core/api/importing";
import { type ImportField, importFields } from "@pos/core/importing/columns";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Columns, Section, Select, Text } from "@/components/ui";
import type { ImportSession } from "./useImport";

const ALWAYS_SHOWN: ImportField[] = ["internalCode", "name", "barcode", "price", "stock", "cabys"];
const NO_COLUMN = -1;
/** These were about the columns of the sheet or heading row that is being left. */
const FOUND_AFRESH = { columns: undefined, decimalMarks: undefined };

type ReadingChoicesProps = Pick<ImportSession, "choices" | "choose"> & {
	layout: ImportLayout;
	plain: boolean;
};

/** The sheet, the heading row and each field's column: as they were found, and open to correction. */
export function ReadingChoices({ layout, choices, choose, plain }: ReadingChoicesProps): ReactNode {
	const { t } = useTranslation("importing");
	const [showAll, setShowAll] = useState(false);
	const columns = choices.columns ?? layout.columns;
	const fields = importFields.filter((field) => showAll || ALWAYS_SHOWN.includes(field) || field in columns);
	const unused = layout.headings.filter(
		({ heading }, index) => heading && !Object.values(columns).includes(index),
	);

	const columnOptions = [
		{ value: NO_COLUMN, label: t("reading.noColumn") },
		...layout.headings.map(({ letter, heading, examples }, value) => ({
			value,
			label: heading ? `${letter} · ${heading}` : t("reading.column", { letter }),
			hint: examples.join(" · "),
		})),
	];
	const rowOptions = [
		{ value: 0, label: t("reading.noHeadings") },
		...layout.topRows.flatMap((hint, index) =>
			hint ? { value: index + 1, label: t("reading.row", { row: index + 1 }), hint } : [],
		),
	];

	function chooseColumn(field: ImportField, index: number): void {
		const next = { ...columns, [field]: index };
		if (index === NO_COLUMN) delete next[field];
		const { [field]: _answered, ...decimalMarks } = choices.decimalMarks ?? {};
		choose({ columns: next, decimalMarks });
	}

	return (
		<Section plain={plain} title={t("reading.title")}>
			{layout.sheets.length > 1 && (
				<Select
					label={t("reading.sheet")}
					onChange={(sheet) => choose({ ...FOUND_AFRESH, sheet, headingRow: undefined })}
					options={layout.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
					value={choices.sheet ?? layout.sheet}
				/>
			)}
			<Select
				label={t("reading.headingRow")}
				onChange={(headingRow) => choose({ ...FOUND_AFRESH, headingRow })}
				options={rowOptions}
				value={choices.headingRow ?? layout.headingRow}
			/>
			<Columns>
				{fields.map((field) => (
					<Select
						key={field}
						label={t(`fields.${field}`)}
						onChange={(index) => chooseColumn(field, index)}
						options={columnOptions}
						value={columns[field] ?? NO_COLUMN}
					/>
				))}
			</Columns>
			{unused.length > 0 && (
				<Text color="muted" variant="caption">
					{t("reading.unused", { headings: unused.map(({ heading }) => heading).join(", ") })}
				</Text>
			)}
			{!showAll && (
				<Button label={t("reading.moreColumns")} onPress={() => setShowAll(true)} variant="ghost" />
			)}
		</Section>
	);
}
