import { answerInputSchema, type Inquiry } from "@pos/core/api/inquiries";
import { addDays } from "@pos/core/calendar";
import { shopDay } from "@pos/core/time";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ProductPicker } from "@/components/catalog/ProductPicker";
import {
	Button,
	Chips,
	Dialog,
	Form,
	FormDate,
	type FormOf,
	FormText,
	PickerField,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { useCatalogItem } from "@/services/sync/catalog";
import { sendAnswer } from "./actions";
import { useSeenVersion } from "./useSeenVersion";

/** The answers that need more than a tap. */
export type TypedAnswer = "arrives" | "alternative" | "words";

type AnswerForm = { form: FormOf<typeof answerInputSchema> };

const daysAhead = [1, 3, 7] as const;

function ArrivalDate({ form }: AnswerForm): ReactNode {
	const { t } = useTranslation("inquiries");
	const options = daysAhead.map((days) => ({
		value: addDays(shopDay(Date.now()), days),
		label: t(`answer.inDays.d${days}`),
	}));
	return (
		<>
			<Chips
				label={t("answer.soon")}
				onChange={(day) => form.setValue("arrivesOn", day, { shouldValidate: true })}
				options={options}
				value={form.watch("arrivesOn")}
				wrap
			/>
			<FormDate form={form} hint={t("answer.dateHint")} label={t("answer.date")} name="arrivesOn" />
		</>
	);
}

function OfferedProduct({ form }: AnswerForm): ReactNode {
	const { t } = useTranslation("inquiries");
	const { field, fieldState } = useController({ control: form.control, name: "productId" });
	const offered = useCatalogItem(field.value);
	const [choosing, setChoosing] = useState(false);
	return (
		<>
			<PickerField
				error={fieldState.error?.message}
				label={t("answer.product")}
				onPress={() => setChoosing(true)}
				text={offered?.name}
			/>
			{choosing && (
				<ProductPicker
					onClose={() => setChoosing(false)}
					onPick={({ id }) => {
						field.onChange(id);
						setChoosing(false);
					}}
				/>
			)}
		</>
	);
}

export function AnswerDialog({
	inquiry,
	kind,
	onClose,
}: {
	inquiry: Inquiry;
	kind: TypedAnswer;
	onClose: () => void;
}): ReactNode {
	const { t } = useTranslation("inquiries");
	const { attempt, notice } = useSeenVersion(inquiry);
	const form = useZodForm(answerInputSchema, { kind, text: "" });
	const submit = useSubmit(form, async (answer) => {
		await attempt((seen) => sendAnswer(seen, answer));
		onClose();
	});
	return (
		<Dialog
			footer={<Button grow label={t("answer.send")} loading={form.formState.isSubmitting} onPress={submit} />}
			onClose={onClose}
			title={t(`answer.${kind}`)}
		>
			<Form form={form} onSubmit={submit}>
				{notice}
				{kind === "arrives" && <ArrivalDate form={form} />}
				{kind === "alternative" && <OfferedProduct form={form} />}
				<FormText
					autoFocus={kind === "words"}
					form={form}
					label={t(kind === "words" ? "answer.text" : "answer.remark")}
					multiline
					name="text"
				/>
			</Form>
		</Dialog>
	);
}
