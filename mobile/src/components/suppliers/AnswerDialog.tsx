import { responseSchema, type SupplierAnswer, supplierInvoiceRoutes } from "@pos/core/api/supplier-invoices";
import { bringsGoods, isReadyForStock } from "@pos/core/suppliers/goods";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Button,
	Dialog,
	Form,
	FormCheckbox,
	FormText,
	Text,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { useRouteMutation } from "@/lib/routeHooks";
import type { InvoiceDialogProps } from "./dialog";

export function AnswerDialog({
	invoice,
	answer,
	onClose,
}: InvoiceDialogProps & { answer: SupplierAnswer }): ReactNode {
	const { t } = useTranslation("suppliers");
	const respond = useRouteMutation(supplierInvoiceRoutes.respond, ["supplierInvoices", "purchases"]);
	const waiting = bringsGoods(invoice) ? invoice.lines.filter((line) => !line.purchaseId) : [];
	const ready = waiting.filter(isReadyForStock).length;
	const accepting = answer === "accepted";
	const form = useZodForm(responseSchema, { answer, reason: "", addToStock: false });
	const submit = useSubmit(form, async (body) => {
		await respond.mutateAsync({ params: invoice, body });
		toast(t("answer.sent"), "good");
		onClose();
	});
	return (
		<Dialog
			footer={<Button grow label={t("answer.send")} loading={respond.isPending} onPress={submit} />}
			onClose={onClose}
			size="small"
			title={t(`answer.${answer}`)}
		>
			<Text variant="small">{t("answer.final")}</Text>
			<Form form={form} guard={!accepting} onSubmit={submit}>
				{!accepting && <FormText autoFocus form={form} label={t("answer.reason")} name="reason" />}
				{accepting && ready > 0 && (
					<FormCheckbox form={form} label={t("answer.addToStock", { count: ready })} name="addToStock" />
				)}
				{accepting && waiting.length > ready && (
					<Banner message={t("answer.unmatched", { count: waiting.length - ready })} />
				)}
				{answer === "partial" && waiting.length > 0 && <Banner message={t("answer.partialStock")} />}
				{answer === "rejected" && invoice.lines.some((line) => line.purchaseId) && (
					<Banner message={t("answer.alreadyInStock")} tone="warning" />
				)}
			</Form>
		</Dialog>
	);
}
