import { type Inquiry, inquiryRoutes } from "@pos/core/api/inquiries";
import { storefrontRoutes } from "@pos/core/api/storefront";
import { linesToServe } from "@pos/core/inquiries/lines-to-serve";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Form, FormNumber, useSubmit, useZodForm } from "@/components/ui";
import { useRouteQuery } from "@/lib/routeHooks";
import { holdStock } from "./actions";
import { LinesEditor } from "./LinesEditor";
import { useSeenVersion } from "./useSeenVersion";

const termsSchema = inquiryRoutes.hold.body.omit({ version: true }).required();

export function HoldDialog({ inquiry, onClose }: { inquiry: Inquiry; onClose: () => void }): ReactNode {
	const { t } = useTranslation("inquiries");
	const { attempt, notice } = useSeenVersion(inquiry);
	const form = useZodForm(termsSchema, {
		lines: linesToServe(inquiry).map(({ productId, qty }) => ({ productId, qty })),
	});
	const usualHours = useRouteQuery("company", storefrontRoutes.settings).data?.holdHours;
	useEffect(() => {
		if (usualHours && !form.getFieldState("hours").isDirty)
			form.resetField("hours", { defaultValue: usualHours });
	}, [form, usualHours]);
	const submit = useSubmit(form, async (terms) => {
		await attempt((seen) => holdStock(seen, terms));
		onClose();
	});
	return (
		<Dialog
			footer={
				<Button grow label={t("hold.confirm")} loading={form.formState.isSubmitting} onPress={submit} />
			}
			onClose={onClose}
			title={t("hold.start")}
		>
			<Form form={form} onSubmit={submit}>
				{notice}
				<LinesEditor
					lines={form.watch("lines")}
					onChange={(lines) => form.setValue("lines", lines, { shouldDirty: true })}
				/>
				<FormNumber form={form} label={t("hold.hours")} name="hours" />
			</Form>
		</Dialog>
	);
}
