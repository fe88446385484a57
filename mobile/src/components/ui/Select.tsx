import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ChoiceProps } from "./Choices";
import { Dialog } from "./Dialog";
import { Field, type FieldProps, fieldStyles } from "./Field";
import { Icon, type IconShape } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerFieldProps extends FieldProps {
	/** What is chosen, in words. */
	text: string | null | undefined;
	placeholder?: string;
	icon?: IconShape;
	onPress: () => void;
}

/** Looks like a field and opens a chooser of your own, such as a customer search. */
export function PickerField({ text, placeholder, icon, onPress, ...field }: PickerFieldProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Field {...field}>
			<Touchable
				aria-label={text ? `${field.label}: ${text}` : field.label}
				disabled={field.disabled}
				onPress={onPress}
				style={fieldStyles.box(false, !!field.error)}
			>
				{icon && <Icon color="soft" shape={icon} />}
				<Text color={text ? "text" : "muted"} grow numberOfLines={1}>
					{text || (placeholder ?? t("choose"))}
				</Text>
				<View style={fieldStyles.end}>
					<Icon color="soft" shape={ChevronDown} />
				</View>
			</Touchable>
		</Field>
	);
}

export type SelectProps<Value> = ChoiceProps<Value> & FieldProps & { placeholder?: string };

export function Select<Value>({ options, value, onChange, ...field }: SelectProps<Value>): ReactNode {
	const [open, setOpen] = useState(false);
	return (
		<>
			<PickerField
				{...field}
				onPress={() => setOpen(true)}
				text={options.find((option) => option.value === value)?.label}
			/>
			{open && (
				<Dialog onClose={() => setOpen(false)} size="small" title={field.label}>
					<View aria-label={field.label} role="radiogroup">
						{options.map((option) => (
							<ListRow
								aria-checked={option.value === value}
								disabled={option.disabled}
								flat
								key={String(option.value)}
								onPress={() => {
									setOpen(false);
									onChange(option.value);
								}}
								role="radio"
								selected={option.value === value}
								subtitle={option.hint}
								title={option.label}
								trailing={option.value === value ? <Icon color="brand" shape={Check} /> : null}
							/>
						))}
					</View>
				</Dialog>
			)}
		</>
	);
}
