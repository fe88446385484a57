import type { Document } from "@pos/core/api/documents";
import { email } from "@pos/core/api/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, Dialog, Form, FormText, toast, useSubmit, useZodForm } from "@/components/ui";
import { submitDocumentEmail } from "@/services/sync/queue";

const addressSchema = z.object({ to: email });

export function EmailDialog({ document, onClose }: { document: Document; onClose: () => void }): ReactNode {
	const { t } = useTranslation("printing");
	const form = useZodForm(addressSchema, { to: document.customer?.email ?? "" });
	const submit = useSubmit(form, async ({ to }) => {
		const { kind } = await submitDocumentEmail(document.id, to);
		toast(t(`email.${kind}`, { to }), kind === "sent" ? "good" : "info");
		onClose();
	});
	return (
		<Dialog
			footer={<Button grow label={t("email.send")} loading={form.formState.isSubmitting} onPress={submit} />}
			onClose={onClose}
			size="small"
			title={t("email.title")}
		>
			<Form form={form} onSubmit={submit}>
				<FormText
					autoCapitalize="none"
					autoCorrect={false}
					autoFocus
					form={form}
					hint={t(document.type === "quote" ? "email.quoteHint" : "email.hint")}
					inputMode="email"
					label={t("email.to")}
					name="to"
				/>
			</Form>
		</Dialog>
	);
}
