import type { ImportReport } from "@pos/core/api/importing";
import { formatQuantity } from "@pos/core/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Columns, Stack, StatCard, Text } from "@/components/ui";
import { counted } from "./counted";

/** `onAssign` is given once the products exist. */
export function ImportCounts({
	report,
	onAssign,
}: {
	report: ImportReport;
	onAssign?: () => void;
}): ReactNode {
	const { t } = useTranslation("importing");
	const { created, updated, unchanged, skipped, notProducts, withoutCabys, withoutPrice } = report;
	return (
		<Stack gap="xs">
			<Columns gap="xs" minWidth={130}>
				<StatCard label={t("counts.created")} testID="import-created" value={formatQuantity(created)} />
				<StatCard
					label={t("counts.updated")}
					testID="import-updated"
					value={formatQuantity(updated - unchanged)}
				/>
				<StatCard label={t("counts.unchanged")} testID="import-unchanged" value={formatQuantity(unchanged)} />
				<StatCard
					color={skipped > 0 ? "bad" : undefined}
					label={t("counts.skipped")}
					testID="import-skipped"
					value={formatQuantity(skipped)}
				/>
			</Columns>
			{notProducts > 0 && (
				<Text color="muted" variant="caption">
					{t("counts.notProducts", counted(notProducts))}
				</Text>
			)}
			{withoutPrice > 0 && (
				<Banner message={t("counts.withoutPrice", counted(withoutPrice))} tone="warning" />
			)}
			{withoutCabys > 0 && (
				<Banner
					action={onAssign && { label: t("assign.title"), onPress: onAssign }}
					message={t("counts.withoutCabys", counted(withoutCabys))}
				/>
			)}
		</Stack>
	);
}
