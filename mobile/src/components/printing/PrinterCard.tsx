import { designForPrinter, type Printer } from "@pos/core/receipt/printers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, Icon, Row, Stack, Text } from "@/components/ui";
import { printTest } from "@/services/printing/print";
import { useStationery } from "@/services/printing/stationery";
import { makeMainPrinter } from "@/store/printers";
import { useCompany } from "@/store/session";
import { printerIcons, writeAddress } from "./printerLooks";
import { usePrintJob } from "./usePrintJob";

interface PrinterCardProps {
	printer: Printer;
	isMain: boolean;
	onEdit: () => void;
}

export function PrinterCard({ printer, isMain, onEdit }: PrinterCardProps): ReactNode {
	const { t } = useTranslation(["printing", "common"]);
	const company = useCompany();
	const design = designForPrinter(printer, useStationery().templates);
	// A retry must use the address as it is now, since it may have been corrected meanwhile.
	const { print, printingTo, failure } = usePrintJob(() => printTest(company, { printer, design }));
	const connection = printer.kind === "ethernet" ? writeAddress(printer) : t(`kinds.${printer.kind}`);
	return (
		<Card>
			<Row gap="sm">
				<Icon color="brand" shape={printerIcons[printer.kind]} size={24} />
				<Stack gap="none" grow>
					<Text variant="subheading">{printer.name}</Text>
					<Text color="muted" variant="small">
						{`${connection} · ${t(`papers.${design.paper}`)}`}
					</Text>
				</Stack>
				{isMain && <Badge label={t("printers.main")} tone="good" />}
			</Row>
			{failure}
			<Row wrap>
				<Button
					label={t("testPrint")}
					loading={!!printingTo}
					onPress={() => print({ printer, design })}
					size="small"
					variant="secondary"
				/>
				<Button label={t("common:edit")} onPress={onEdit} size="small" variant="neutral" />
				{!isMain && (
					<Button
						label={t("printers.makeMain")}
						onPress={() => makeMainPrinter(printer)}
						size="small"
						variant="ghost"
					/>
				)}
			</Row>
		</Card>
	);
}
