import { zodResolver } from "@hookform/resolvers/zod";
import { describeIssue, type FieldIssue } from "@pos/core/api/issues";
import { Refusal, wordRefusal } from "@pos/core/refusal";
import { useRef } from "react";
import {
	type DefaultValues,
	type FieldValues,
	get,
	type Path,
	type UseFormReturn,
	useForm,
} from "react-hook-form";
import type { z } from "zod";
import { errorMessage } from "@/lib/errors";
import { currentLanguage, i18n } from "@/lib/i18n";

export type ZodForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output>;

/** The type of the form that `useZodForm` makes from a schema. */
export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = ZodForm<
	z.input<Schema>,
	z.output<Schema>
>;

const wordIssue = ({ code, details }: FieldIssue): string => wordRefusal(code, details, currentLanguage());

/** A form checked by the schema that the server uses, and worded as the server's refusals are. */
export function useZodForm<Input extends FieldValues, Output>(
	schema: z.ZodType<Output, Input>,
	defaults: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
	return useForm<Input, unknown, Output>({
		defaultValues: defaults,
		resolver: zodResolver(schema, { error: (issue) => wordIssue(describeIssue(issue)) }),
	});
}

const shownFields = <Input extends FieldValues, Output>(form: ZodForm<Input, Output>): Set<string> =>
	form.control._names.mount;

/** Puts a failure beside the field that it names, or else above the form's buttons. */
export function showRefusal<Input extends FieldValues, Output>(
	form: ZodForm<Input, Output>,
	error: unknown,
): void {
	const issues =
		error instanceof Refusal
			? ((error.details?.issues as FieldIssue[] | undefined) ?? [
					{ code: error.code, details: error.details ?? {} },
				])
			: [];
	const placed = issues.filter(({ details }) => shownFields(form).has(details.field ?? ""));
	for (const [index, issue] of placed.entries()) {
		form.setError(
			issue.details.field as Path<Input>,
			{ message: wordIssue(issue) },
			{ shouldFocus: index === 0 },
		);
	}
	if (placed.length === 0 || placed.length < issues.length)
		form.setError("root", { message: errorMessage(error) });
}

function firstMessage(errors: unknown): string | undefined {
	if (typeof errors !== "object" || errors === null) return undefined;
	if ("message" in errors && typeof errors.message === "string") return errors.message;
	return Object.values(errors).map(firstMessage).find(Boolean);
}

/** The form's submit action: checks it, runs `save` once at a time, and shows whatever `save` throws. */
export function useSubmit<Input extends FieldValues, Output>(
	form: ZodForm<Input, Output>,
	save: (values: Output) => unknown,
): () => Promise<void> {
	const running = useRef(false);
	return async () => {
		if (running.current) return;
		running.current = true;
		try {
			await form.handleSubmit(
				async (values) => {
					try {
						await save(values);
					} catch (error) {
						showRefusal(form, error);
					}
				},
				(errors) => {
					if ([...shownFields(form)].some((name) => get(errors, name))) return;
					// No field on the screen can show it, and a button that does nothing would be a riddle.
					setTimeout(() =>
						form.setError("root", { message: firstMessage(errors) ?? i18n.t("errors.checkForm") }),
					);
				},
			)();
			// False too when `save` set an error by itself.
			if (form.control._formState.isSubmitSuccessful) form.reset(form.getValues());
		} finally {
			running.current = false;
		}
	};
}
