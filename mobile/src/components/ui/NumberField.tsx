import { parseTypedNumber, toTypedNumber } from "@pos/core/format";
import { MAX_QUANTITY, r3, sum } from "@pos/core/money";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./Button";
import { Row } from "./Layout";
import { TextField, type TextFieldProps } from "./TextField";

export interface NumberFieldProps extends Omit<TextFieldProps, "value" | "onChange"> {
	/** Null when empty, and NaN when the text is no number. */
	value: number | null | undefined;
	onChange: (value: number | null) => void;
	/** Offers a keypad with a minus sign. */
	signed?: boolean;
}

const readNumber = (text: string): number | null =>
	text.trim() === "" ? null : (parseTypedNumber(text) ?? Number.NaN);

const writeNumber = (value: number | null): string =>
	value === null || Number.isNaN(value) ? "" : toTypedNumber(value);

/** Takes a comma or a point. */
export function NumberField({ value = null, onChange, signed, ...field }: NumberFieldProps): ReactNode {
	// While the user types, their text stands even if the parent rounds or refuses what it means.
	const [draft, setDraft] = useState<{ text: string; shownFor?: number | null } | null>(null);
	if (draft && draft.shownFor === undefined) setDraft({ text: draft.text, shownFor: value });
	const drafting = draft !== null && (draft.shownFor === undefined || Object.is(draft.shownFor, value));
	if (draft && !drafting) setDraft(null);
	return (
		<TextField
			keyboardType={signed ? "numbers-and-punctuation" : "decimal-pad"}
			selectTextOnFocus
			{...field}
			onBlur={(event) => {
				if (!Number.isNaN(value)) setDraft(null);
				field.onBlur?.(event);
			}}
			onChange={(text) => {
				setDraft({ text });
				onChange(readNumber(text));
			}}
			value={drafting ? draft.text : writeNumber(value)}
		/>
	);
}

interface StepperProps {
	label: string;
	value: number;
	/** Called only with a quantity within the limits. */
	onChange: (value: number) => void;
	min?: number;
	max?: number;
}

export function QuantityStepper({
	label,
	value,
	onChange,
	min = 0.001,
	max = MAX_QUANTITY,
}: StepperProps): ReactNode {
	const { t } = useTranslation();
	const [refused, setRefused] = useState(false);
	const fits = (quantity: number): boolean => quantity >= min && quantity <= max && r3(quantity) === quantity;
	const less = Math.max(sum([value, -1]), min === 0 ? 0 : Number.NEGATIVE_INFINITY);
	const more = Math.min(sum([value, 1]), max);

	function change(quantity: number | null): void {
		const accepted = quantity !== null && fits(quantity);
		setRefused(quantity !== null && !accepted);
		if (accepted) onChange(quantity);
	}

	return (
		<Row align="start">
			<IconButton
				disabled={less === value || !fits(less)}
				icon={Minus}
				label={t("oneLess")}
				onPress={() => change(less)}
				style={styles.step}
				variant="neutral"
			/>
			<View style={styles.quantity}>
				<NumberField
					error={
						refused ? t("errors.quantity", { min: toTypedNumber(min), max: toTypedNumber(max) }) : undefined
					}
					hideLabel
					label={label}
					onBlur={() => setRefused(false)}
					onChange={change}
					textAlign="center"
					value={value}
				/>
			</View>
			<IconButton
				disabled={more === value}
				icon={Plus}
				label={t("oneMore")}
				onPress={() => change(more)}
				style={styles.step}
				variant="neutral"
			/>
		</Row>
	);
}

const styles = StyleSheet.create((theme) => ({
	quantity: { width: 76 },
	step: { minHeight: theme.sizes.control },
}));
