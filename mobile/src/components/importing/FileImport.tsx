import { formatQuantity } from "@pos/core/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Button,
	Card,
	confirm,
	ErrorState,
	ProgressBar,
	Row,
	Screen,
	SidePanel,
	Skeleton,
	Spinner,
	Text,
	useWide,
} from "@/components/ui";
import type { PickedFile } from "@/devices/files.types";
import { ConnectionError, errorMessage } from "@/lib/errors";
import { useAppNavigation } from "@/navigation/types";
import { counted } from "./counted";
import { ImportCounts } from "./ImportCounts";
import { ImportQuestions } from "./ImportQuestions";
import { ProblemList } from "./ProblemList";
import { ReadingChoices } from "./ReadingChoices";
import { SampleProducts } from "./SampleProducts";
import { useImport } from "./useImport";

const SAMPLE_ON_PHONE = 3;

interface FileImportProps {
	file: PickedFile;
	sheet: string | undefined;
	onOtherFile: () => void;
	onOtherSheet: (sheet: string) => void;
}

/** A picked file, from its preview through its progress to its report. */
export function FileImport({ file, sheet, onOtherFile, onOtherSheet }: FileImportProps): ReactNode {
	const { t } = useTranslation("importing");
	const navigation = useAppNavigation();
	const wide = useWide();
	const { choices, choose, preview, run, progress } = useImport(file.bytes, sheet);
	const heading = { title: t("title"), subtitle: file.name };
	const otherFile = <Button label={t("otherFile")} onPress={onOtherFile} variant="neutral" />;

	if (run.isPending) {
		const { done = 0, total = 0 } = progress ?? {};
		const label =
			total > 0 ? t("saving", { done: formatQuantity(done), total: formatQuantity(total) }) : t("checking");
		return (
			<Screen {...heading} width="form">
				<Card>
					<ProgressBar label={label} value={total > 0 ? done / total : 0} />
					<Text variant="small">{t("keepSelling")}</Text>
				</Card>
			</Screen>
		);
	}

	if (run.data) {
		const { sheets, sheet: imported } = run.data.layout;
		const nextSheet = sheets[sheets.indexOf(imported) + 1];
		const toInventory = (
			<Button grow={!wide} label={t("done.inventory")} onPress={() => navigation.navigate("Inventory")} />
		);
		return (
			<Screen
				{...heading}
				footer={
					<>
						{otherFile}
						{toInventory}
					</>
				}
				width="form"
			>
				<Banner message={t("done.message")} title={t("done.title")} tone="good" />
				<ImportCounts onAssign={() => navigation.navigate("AssignCabys")} report={run.data} />
				{nextSheet !== undefined && (
					<Button
						label={t("done.nextSheet", { sheet: nextSheet })}
						onPress={() => onOtherSheet(nextSheet)}
						variant="secondary"
					/>
				)}
				<ProblemList report={run.data} />
			</Screen>
		);
	}

	const checking = preview.isFetching && (
		<Row grow>
			<Spinner />
			<Text color="muted" variant="small">
				{t("checking")}
			</Text>
		</Row>
	);
	const report = preview.data;
	if (!report) {
		const retry = preview.error instanceof ConnectionError ? preview.refetch : undefined;
		return (
			<Screen
				{...heading}
				footer={
					<>
						{checking}
						{otherFile}
					</>
				}
				width="form"
			>
				{preview.error ? <ErrorState error={preview.error} onRetry={retry} /> : <Skeleton rows={6} />}
			</Screen>
		);
	}

	async function start(): Promise<void> {
		const replacesStock =
			choices.stockIsCount && report && report.updated > 0 && "stock" in report.layout.columns;
		const question = {
			title: t("confirmCount.title"),
			message: t("confirmCount.message"),
			confirmLabel: t("confirmCount.confirm"),
		};
		if (!replacesStock || (await confirm(question))) run.mutate();
	}

	const products = report.created + report.updated;
	const blocked = report.problems.some(({ outcome }) => outcome === "blocked");
	const reading = <ReadingChoices choices={choices} choose={choose} layout={report.layout} plain={wide} />;
	return (
		<Screen
			{...heading}
			aside={wide && <SidePanel>{reading}</SidePanel>}
			footer={
				<>
					{checking || otherFile}
					<Button
						disabled={products === 0 || preview.isFetching}
						grow={!wide}
						label={t("run", counted(products))}
						onPress={start}
					/>
				</>
			}
		>
			{run.error && <Banner message={errorMessage(run.error)} title={t("cutOff")} tone="bad" />}
			<ImportQuestions choices={choices} choose={choose} report={report} />
			{!blocked && <ImportCounts report={report} />}
			<ProblemList report={report} />
			<SampleProducts sample={wide ? report.sample : report.sample.slice(0, SAMPLE_ON_PHONE)} />
			{!wide && reading}
		</Screen>
	);
}
