import { type Contact, contactRoutes, type NewContact } from "@pos/core/api/contacts";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	Button,
	Columns,
	Dialog,
	Form,
	FormCheckbox,
	FormMasked,
	FormText,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { api } from "@/lib/api";
import { newId } from "@/lib/ids";
import { refreshTopics } from "@/lib/queryClient";
import { engine } from "@/services/sync/engine";
import { submitContact } from "@/services/sync/queue";
import { contactFieldsSchema, fieldsOf } from "./contactFields";
import { ExemptionFields } from "./ExemptionFields";
import { IdentityFields } from "./IdentityFields";

interface ContactFormProps {
	kind: Contact["kind"];
	/** The contact to change. Left out, a new one is added, which works with no connection. */
	contact?: Contact;
	/** What a new contact starts with. */
	initial?: Partial<Contact>;
	/** The form stays open until it is no longer rendered. */
	onSaved: (contact: Contact) => void;
	onClose: () => void;
}

/** A dialog that adds or changes a customer or a supplier. */
export function ContactForm({ kind, contact, initial, onSaved, onClose }: ContactFormProps): ReactNode {
	const { t } = useTranslation(["sale", "common"]);
	const [defaults] = useState(() => fieldsOf(contact ?? { ...initial, id: newId(), kind }));
	const form = useZodForm(contactFieldsSchema, defaults);
	const exempt = useWatch({ control: form.control, name: "exempt" });

	async function add(fields: NewContact): Promise<Contact> {
		const outcome = await submitContact(fields);
		if (outcome.kind === "queued") toast(t("contactForm.queued"), "info");
		return outcome.contact;
	}
	async function change(id: string, body: NewContact): Promise<Contact> {
		const changed = await api(contactRoutes.update, { params: { id }, body });
		engine.customers.add(changed);
		return changed;
	}
	const submit = useSubmit(form, async (fields) => {
		const saved = await (contact ? change(contact.id, fields) : add(fields));
		void refreshTopics(["contacts"]);
		onSaved(saved);
	});

	return (
		<Dialog
			footer={<Button grow label={t("common:save")} loading={form.formState.isSubmitting} onPress={submit} />}
			onClose={onClose}
			title={t(`contactForm.${contact ? "edit" : "add"}.${kind}`)}
		>
			<Form form={form} onSubmit={submit}>
				<IdentityFields form={form} isNew={!contact} />
				<Columns>
					<FormText
						autoCapitalize="none"
						autoCorrect={false}
						form={form}
						inputMode="email"
						label={t("contactForm.email")}
						name="email"
					/>
					<FormMasked form={form} label={t("contactForm.phone")} mask="phone" name="phone" />
				</Columns>
				{kind === "customer" && (
					<>
						<FormCheckbox form={form} label={t("contactForm.optIn")} name="marketingOptIn" />
						<FormCheckbox form={form} label={t("contactForm.exempt")} name="exempt" />
						{exempt && <ExemptionFields form={form} />}
					</>
				)}
			</Form>
		</Dialog>
	);
}
