import { type ChangeEvent, type ComponentProps, type ReactNode, useId } from "react";

interface FieldProps
	extends Pick<ComponentProps<"input">, "autoComplete" | "autoCapitalize" | "inputMode" | "maxLength"> {
	label: string;
	value: string;
	onChange: (value: string) => void;
	hint?: string;
	error?: string;
	multiline?: boolean;
}

export function Field({ label, hint, error, multiline, onChange, ...input }: FieldProps): ReactNode {
	const id = useId();
	const Control = multiline ? "textarea" : "input";
	const note = error ?? hint;
	return (
		<div className="flex flex-col gap-1">
			<label className="text-sm font-medium" htmlFor={id}>
				{label}
			</label>
			<Control
				aria-describedby={note && `${id}-note`}
				aria-invalid={Boolean(error)}
				className="min-h-12 w-full rounded-control border border-controlBorder bg-card px-3 py-2.5 aria-invalid:border-bad-text"
				id={id}
				onChange={(event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
					onChange(event.target.value)
				}
				{...input}
			/>
			{note && (
				<p
					className={`text-sm ${error ? "text-bad-text" : "text-textMuted"}`}
					id={`${id}-note`}
					role={error && "alert"}
				>
					{note}
				</p>
			)}
		</div>
	);
}
