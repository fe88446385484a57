import { type Purchase, purchaseRoutes, reversalSchema } from "@pos/core/api/purchases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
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

export function ReverseDialog({
	purchase: { id, lines },
	onClose,
}: {
	purchase: Purchase;
	onClose: () => void;
}): ReactNode {
	const { t } = useTranslation("purchases");
	const reverse = useRouteMutation(purchaseRoutes.reverse, ["purchases"]);
	const form = useZodForm(reversalSchema, { reason: "", keepCounted: true });
	const counted = lines.filter((line) => line.countedSince);
	const submit = useSubmit(form, async (body) => {
		await reverse.mutateAsync({ params: { id }, body: counted.length > 0 ? body : { reason: body.reason } });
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
				{counted.length > 0 && (
					<FormCheckbox
						form={form}
						hint={t("keepCountedHint", { count: counted.length, name: counted[0]?.name })}
						label={t("keepCounted")}
						name="keepCounted"
					/>
				)}
			</Form>
		</Dialog>
	);
}
