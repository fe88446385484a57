import type { PrintTemplate } from "@pos/core/api/printing";
import {
	defaultTemplate,
	type Printer,
	parsePrinterAddress,
	printerFormSchema,
	templatesFor,
} from "@pos/core/receipt/printers";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Button,
	confirm,
	Dialog,
	Field,
	Form,
	FormCheckbox,
	type FormOf,
	FormSegmented,
	FormSelect,
	FormText,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { printerPort } from "@/devices/printer";
import { newId } from "@/lib/ids";
import { removePrinter, savePrinter } from "@/store/printers";
import { BluetoothPicker } from "./BluetoothPicker";
import { writeAddress } from "./printerLooks";

function BluetoothField({ form }: { form: FormOf<typeof printerFormSchema> }): ReactNode {
	const { t } = useTranslation("printing");
	const { field, fieldState } = useController({ control: form.control, name: "address" });
	return (
		<Field error={fieldState.error?.message} label={t("bluetooth.nearby")}>
			{field.value ? (
				<Banner
					action={{ label: t("bluetooth.change"), onPress: () => field.onChange("") }}
					message={t("bluetooth.paired")}
					tone="good"
				/>
			) : (
				<BluetoothPicker
					onPaired={({ id, name }) => {
						field.onChange(id);
						if (!form.getFieldState("name").isDirty) form.setValue("name", name);
					}}
				/>
			)}
		</Field>
	);
}

interface PrinterDialogProps {
	/** Left out for a new one. */
	printer?: Printer | undefined;
	templates: PrintTemplate[];
	onClose: () => void;
}

export function PrinterDialog({ printer, templates: allTemplates, onClose }: PrinterDialogProps): ReactNode {
	const { t } = useTranslation(["printing", "common"]);
	const { kinds } = printerPort;
	const templates = templatesFor(kinds[0], allTemplates);
	const form = useZodForm(printerFormSchema, {
		name: t("printers.usualName"),
		kind: kinds[0],
		hasDrawer: false,
		automatic: false,
		...printer,
		address: printer ? writeAddress(printer) : "",
		templateId:
			(templates.find(({ id }) => id === printer?.templateId) ?? defaultTemplate(templates))?.id ?? "",
	});
	const kind = useWatch({ control: form.control, name: "kind" });

	const submit = useSubmit(form, (values) => {
		const paper = templates.find(({ id }) => id === values.templateId)?.paper ?? printer?.paper ?? "80mm";
		const socket = values.kind === "ethernet" && parsePrinterAddress(values.address);
		savePrinter({ ...values, id: printer?.id ?? newId(), paper, port: null, ...socket });
		onClose();
	});

	async function remove(saved: Printer): Promise<void> {
		const question = {
			title: t("printers.removeQuestion", { name: saved.name }),
			confirmLabel: t("printers.remove"),
			danger: true,
		};
		if (!(await confirm(question))) return;
		removePrinter(saved);
		onClose();
	}

	return (
		<Dialog
			footer={
				<>
					{printer && (
						<Button label={t("printers.remove")} onPress={() => remove(printer)} variant="danger" />
					)}
					<Button grow label={t("common:save")} onPress={submit} />
				</>
			}
			onClose={onClose}
			title={t(printer ? "printers.edit" : "printers.add")}
		>
			<Form form={form} onSubmit={submit}>
				{kinds.length > 1 && (
					<FormSegmented
						form={form}
						label={t("printers.kind")}
						name="kind"
						onChange={() => form.resetField("address", { defaultValue: "" })}
						options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
					/>
				)}
				{kind === "ethernet" && (
					<FormText
						autoCapitalize="none"
						autoCorrect={false}
						form={form}
						hint={t("printers.addressHint")}
						keyboardType="numbers-and-punctuation"
						label={t("printers.address")}
						name="address"
					/>
				)}
				{kind === "bluetooth" && <BluetoothField form={form} />}
				<FormText form={form} label={t("printers.name")} name="name" />
				<FormSelect
					form={form}
					hint={t("printers.templateHint")}
					label={t("printers.template")}
					name="templateId"
					options={templates.map(({ id, name, paper }) => ({
						value: id,
						label: name,
						hint: t(`papers.${paper}`),
					}))}
				/>
				<FormCheckbox
					form={form}
					hint={t("printers.automaticHint")}
					label={t("printers.automatic")}
					name="automatic"
				/>
				{kind !== "system" && (
					<FormCheckbox
						form={form}
						hint={t("printers.drawerHint")}
						label={t("printers.drawer")}
						name="hasDrawer"
					/>
				)}
			</Form>
		</Dialog>
	);
}
