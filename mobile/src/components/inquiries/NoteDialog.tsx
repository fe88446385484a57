import { type Inquiry, inquiryRoutes, notedInquirySchema } from "@pos/core/api/inquiries";
import { inquiryKinds } from "@pos/core/inquiries/states";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Form, FormSegmented, FormText, toast, useSubmit, useZodForm } from "@/components/ui";
import { newId } from "@/lib/ids";
import { useRouteMutation } from "@/lib/routeHooks";
import { LinesEditor } from "./LinesEditor";

const sources = ["counter", "phone"] as const;

export function NoteDialog({
	onSaved,
	onClose,
}: {
	onSaved: (inquiry: Inquiry) => void;
	onClose: () => void;
}): ReactNode {
	const { t } = useTranslation(["inquiries", "common"]);
	const [id] = useState(newId);
	const form = useZodForm(notedInquirySchema, {
		id,
		kind: "ask",
		source: "counter",
		lines: [],
		contact: "",
		name: "",
		message: "",
	});
	const note = useRouteMutation(inquiryRoutes.note, ["inquiries"]);
	const submit = useSubmit(form, async (body) => {
		const inquiry = await note.mutateAsync({ body });
		toast(t("note.saved"));
		onClose();
		onSaved(inquiry);
	});
	return (
		<Dialog
			footer={<Button grow label={t("common:save")} loading={form.formState.isSubmitting} onPress={submit} />}
			onClose={onClose}
			title={t("note.title")}
		>
			<Form form={form} onSubmit={submit}>
				<FormSegmented
					form={form}
					label={t("note.kind")}
					name="kind"
					options={inquiryKinds.map((value) => ({ value, label: t(`note.kinds.${value}`) }))}
				/>
				<LinesEditor
					lines={form.watch("lines") ?? []}
					onChange={(lines) =>
						form.setValue("lines", lines, { shouldDirty: true, shouldValidate: form.formState.isSubmitted })
					}
				/>
				<FormText
					autoCapitalize="none"
					autoCorrect={false}
					form={form}
					inputMode="email"
					label={t("note.contact")}
					name="contact"
				/>
				<FormText autoCapitalize="words" form={form} label={t("note.name")} name="name" />
				<FormText
					form={form}
					hint={t("note.messageHint")}
					label={t("note.message")}
					multiline
					name="message"
				/>
				<FormSegmented
					form={form}
					label={t("note.source")}
					name="source"
					options={sources.map((value) => ({ value, label: t(`sources.${value}`) }))}
				/>
			</Form>
		</Dialog>
	);
}
