import { intakeSchema, supplierInvoiceRoutes } from "@pos/core/api/supplier-invoices";
import { isReadyForStock } from "@pos/core/suppliers/goods";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Form, FormNumber, Text, toast, useSubmit, useZodForm } from "@/components/ui";
import { useRouteMutation } from "@/lib/routeHooks";
import type { InvoiceDialogProps } from "./dialog";

export function IntakeDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
	const { t } = useTranslation("suppliers");
	const addToStock = useRouteMutation(supplierInvoiceRoutes.addToStock, ["supplierInvoices", "purchases"]);
	// Fixed while the dialog is open, so that each field stays with its line.
	const [lines] = useState(() => invoice.lines.filter(isReadyForStock));
	const form = useZodForm(intakeSchema, { lines: lines.map(({ number, qty }) => ({ number, qty })) });
	const submit = useSubmit(form, async (body) => {
		await addToStock.mutateAsync({ params: invoice, body });
		toast(t("stock.added"), "good");
		onClose();
	});
	return (
		<Dialog
			footer={<Button grow label={t("stock.confirm")} loading={addToStock.isPending} onPress={submit} />}
			onClose={onClose}
			title={t("stock.add")}
		>
			<Text variant="small">{t("stock.hint")}</Text>
			<Form form={form}>
				{lines.map((line, place) => (
					<FormNumber
						form={form}
						hint={line.match?.name}
						key={line.number}
						label={line.description}
						name={`lines.${place}.qty`}
						suffix={line.unit}
					/>
				))}
			</Form>
		</Dialog>
	);
}
