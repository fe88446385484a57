import { arrivalSchema, supplierInvoiceRoutes } from "@pos/core/api/supplier-invoices";
import { shopDay } from "@pos/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Form, FormDate, useSubmit, useZodForm } from "@/components/ui";
import { useRouteMutation } from "@/lib/routeHooks";
import type { InvoiceDialogProps } from "./dialog";

export function ArrivalDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
	const { t } = useTranslation(["suppliers", "common"]);
	const setArrival = useRouteMutation(supplierInvoiceRoutes.setArrival, ["supplierInvoices"]);
	const form = useZodForm(arrivalSchema, { receivedOn: shopDay(invoice.receivedAt) });
	const submit = useSubmit(form, (body) => setArrival.mutateAsync({ params: invoice, body }).then(onClose));
	return (
		<Dialog
			footer={<Button grow label={t("common:save")} loading={setArrival.isPending} onPress={submit} />}
			onClose={onClose}
			size="small"
			title={t("arrival.title")}
		>
			<Form form={form} onSubmit={submit}>
				<FormDate form={form} hint={t("arrival.hint")} label={t("arrival.label")} name="receivedOn" />
			</Form>
		</Dialog>
	);
}
