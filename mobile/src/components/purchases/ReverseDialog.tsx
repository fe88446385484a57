import { purchaseRoutes, reversalSchema } from "@pos/core/api/purchases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Form, FormText, Text, toast, useSubmit, useZodForm } from "@/components/ui";
import { useRouteMutation } from "@/lib/routeHooks";

export function ReverseDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
	const { t } = useTranslation("purchases");
	const reverse = useRouteMutation(purchaseRoutes.reverse, ["purchases"]);
	const form = useZodForm(reversalSchema, { reason: "" });
	const submit = useSubmit(form, async (body) => {
		await reverse.mutateAsync({ params: { id }, body });
		toast(t("reversedToast"), "good");
		onClose();
	});
	return (
		<Dialog
			footer={
				<Button grow label={t("reverse")} loading={reverse.isPending} onPress={submit} variant="danger" />
			}
			onClose={onClose}
			size="small"
			title={t("reverse")}
		>
			<Text variant="small">{t("reverseHint")}</Text>
			<Form form={form} onSubmit={submit}>
				<FormText autoFocus form={form} label={t("reason")} name="reason" />
			</Form>
		</Dialog>
	);
}
