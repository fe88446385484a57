import {
	type SupplierAnswer,
	type SupplierInvoice,
	type SupplierLine,
	supplierInvoiceRoutes,
} from "@pos/core/api/supplier-invoices";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, List, QueryView, Screen, Stack } from "@/components/ui";
import { useRouteQuery } from "@/lib/routeHooks";
import { AnswerDialog } from "./AnswerDialog";
import { ArrivalDialog } from "./ArrivalDialog";
import type { InvoiceDialogProps } from "./dialog";
import { IntakeDialog } from "./IntakeDialog";
import { InvoiceFacts } from "./InvoiceFacts";
import { LineRow, LinesHead } from "./InvoiceLines";
import { LinkDialog } from "./LinkDialog";
import { invoiceName } from "./labels";
import { MatchDialog } from "./MatchDialog";

type Task = SupplierAnswer | "arrival" | "intake" | "link" | SupplierLine;

function TaskDialog({ task, ...props }: InvoiceDialogProps & { task: Task }): ReactNode {
	if (typeof task === "object") return <MatchDialog {...props} line={task} />;
	if (task === "arrival") return <ArrivalDialog {...props} />;
	if (task === "intake") return <IntakeDialog {...props} />;
	if (task === "link") return <LinkDialog {...props} />;
	return <AnswerDialog {...props} answer={task} />;
}

const answerButtons = [
	{ answer: "rejected", variant: "danger" },
	{ answer: "partial", variant: "secondary" },
	{ answer: "accepted", variant: "primary" },
] as const;

export function InvoiceDetail({ id }: { id: string }): ReactNode {
	const { t } = useTranslation(["suppliers", "common"]);
	const query = useRouteQuery("supplierInvoices", supplierInvoiceRoutes.get, { params: { id } });
	const [task, setTask] = useState<Task>();
	const { data, refetch } = query;
	// Reversing its purchase or creating a product, on the screen above, changes its lines.
	useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
	const answers = ({ status }: SupplierInvoice): ReactNode =>
		answerButtons.map(({ answer, variant }) => (
			<Button
				disabled={status === "expired"}
				grow
				key={answer}
				label={t(`answer.${answer}`)}
				onPress={() => setTask(answer)}
				variant={variant}
			/>
		));
	return (
		<Screen
			footer={data && !data.responseAt && answers(data)}
			scroll={false}
			subtitle={data?.supplierName}
			title={data ? invoiceName(data) : t("common:screens.SupplierInvoices")}
			width="form"
		>
			<QueryView query={query}>
				{(invoice) => (
					<List
						empty={{ title: t("lines.none") }}
						header={
							<Stack gap="sm">
								<InvoiceFacts invoice={invoice} onChangeArrival={() => setTask("arrival")} />
								<LinesHead invoice={invoice} onOpen={setTask} />
								<Stack />
							</Stack>
						}
						items={invoice.lines}
						keyOf={(line) => String(line.number)}
						renderItem={(line) => <LineRow invoice={invoice} line={line} onMatch={() => setTask(line)} />}
					/>
				)}
			</QueryView>
			{data && task && <TaskDialog invoice={data} onClose={() => setTask(undefined)} task={task} />}
		</Screen>
	);
}
