import {
	type ComponentType,
	createContext,
	type PropsWithChildren,
	type ReactNode,
	use,
	useLayoutEffect,
} from "react";
import { type FieldValues, type Path, useController, useFormState } from "react-hook-form";
import { Banner } from "./Banner";
import { Segmented } from "./Choices";
import { DateField } from "./DateField";
import { Field } from "./Field";
import type { ZodForm } from "./formHooks";
import { FrameContext } from "./frame";
import { Stack } from "./Layout";
import { MaskedField } from "./MaskedField";
import { NumberField } from "./NumberField";
import { Select, type SelectProps } from "./Select";
import { TextField, type TextFieldProps } from "./TextField";
import { Checkbox, type ToggleProps } from "./Toggles";

const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

interface FormProps<Input extends FieldValues, Output> {
	form: ZodForm<Input, Output>;
	/** Runs on Enter in a one-line field. */
	onSubmit?: () => unknown;
	/** False for a form with nothing worth keeping, such as a PIN. */
	guard?: boolean;
}

/** Has its screen or dialog show a failed save, and ask before typed text is lost. */
export function Form<Input extends FieldValues, Output>({
	form,
	onSubmit,
	guard = true,
	children,
}: PropsWithChildren<FormProps<Input, Output>>): ReactNode {
	const frame = use(FrameContext);
	const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
	// A save may navigate away before it returns.
	const unsaved = guard && isDirty && !isSubmitting;
	const problem = errors.root?.message;

	useLayoutEffect(() => {
		if (!unsaved) return;
		frame?.setDirty(true);
		return () => frame?.setDirty(false);
	}, [frame, unsaved]);
	useLayoutEffect(() => {
		if (!problem) return;
		frame?.setProblem(problem);
		return () => frame?.setProblem(undefined);
	}, [frame, problem]);

	return (
		<SubmitContext value={onSubmit}>
			<Stack gap="md">
				{!frame && !!problem && <Banner message={problem} tone="bad" />}
				{children}
			</Stack>
		</SubmitContext>
	);
}

interface Binding<Input extends FieldValues, Output> {
	form: ZodForm<Input, Output>;
	name: Path<Input>;
}

type Bound<Props, Input extends FieldValues, Output> = Omit<Props, "value" | "onChange" | "error"> &
	Binding<Input, Output> & {
		/** Runs after the user's change is in the form. */
		onChange?: Props extends { onChange: infer Listener } ? Listener : never;
	};

interface BoundValue<Value> {
	value: Value;
	error: string | undefined;
	onChange: (value: Value) => void;
}

function useBinding<Value, Input extends FieldValues, Output>(
	{ form, name, onChange }: Binding<Input, Output> & { onChange?: (value: Value) => void },
	empty: Value,
): [BoundValue<Value>, Pick<TextFieldProps, "ref" | "onSubmitEditing">] {
	const { field, fieldState } = useController({ control: form.control, name });
	const submit = use(SubmitContext);
	const change = (value: Value): void => {
		field.onChange(value);
		onChange?.(value);
	};
	return [
		{ value: field.value ?? empty, error: fieldState.error?.message, onChange: change },
		{ ref: field.ref, onSubmitEditing: () => submit?.() },
	];
}

type BoundField<Props> = <Input extends FieldValues, Output>(props: Bound<Props, Input, Output>) => ReactNode;

/** The form's version of a field that is typed into. */
function bindField<Props extends { multiline?: boolean }>(
	Control: ComponentType<Props>,
	empty: "" | null,
): BoundField<Props> {
	return function FormField({ form, name, onChange, ...rest }) {
		const [bound, input] = useBinding<unknown, FieldValues, unknown>(
			{ form, name, onChange } as never,
			empty,
		);
		const props = { ...input, ...rest, ...bound } as unknown as Props;
		return <Control {...props} {...(props.multiline && { onSubmitEditing: undefined })} />;
	};
}

export const FormText = bindField(TextField, "");
export const FormMasked = bindField(MaskedField, "");
export const FormDate = bindField(DateField, "");
export const FormNumber = bindField(NumberField, null);

type BoundChoice<Value, Input extends FieldValues, Output> = Omit<
	SelectProps<Value>,
	"value" | "onChange" | "error"
> &
	Binding<Input, Output> & { onChange?: (value: Value) => void };

export function FormSelect<Value, Input extends FieldValues, Output>({
	form,
	name,
	onChange,
	...props
}: BoundChoice<Value, Input, Output>): ReactNode {
	const [bound] = useBinding<Value, Input, Output>({ form, name, onChange }, null as Value);
	return <Select {...props} {...bound} />;
}

export function FormSegmented<Value, Input extends FieldValues, Output>({
	form,
	name,
	onChange,
	...props
}: BoundChoice<Value, Input, Output>): ReactNode {
	const [bound] = useBinding<Value, Input, Output>({ form, name, onChange }, null as Value);
	return (
		<Field {...props} error={bound.error}>
			<Segmented {...props} {...bound} />
		</Field>
	);
}

export function FormCheckbox<Input extends FieldValues, Output>({
	form,
	name,
	onChange,
	...props
}: Bound<ToggleProps, Input, Output>): ReactNode {
	const [bound] = useBinding<boolean, Input, Output>({ form, name, onChange }, false);
	return <Checkbox {...props} {...bound} />;
}
