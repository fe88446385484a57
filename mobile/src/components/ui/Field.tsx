import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Stack } from "./Layout";
import { Text } from "./Text";

export interface FieldProps {
	label: string;
	/** Leaves the label to screen readers. */
	hideLabel?: boolean;
	hint?: string;
	error?: string;
	disabled?: boolean;
}

/** A control's label above it, and its error or hint below. */
export function Field({
	label,
	hideLabel,
	hint,
	error,
	noteId,
	children,
}: PropsWithChildren<FieldProps & { noteId?: string }>): ReactNode {
	const note = error ?? hint;
	return (
		<Stack gap="xxs">
			{!hideLabel && (
				<Text color="soft" variant="label">
					{label}
				</Text>
			)}
			{children}
			{!!note && (
				<Text
					color={error ? "bad" : "muted"}
					id={noteId}
					role={error ? "alert" : undefined}
					variant={error ? "small" : "caption"}
				>
					{note}
				</Text>
			)}
		</Stack>
	);
}

export const fieldStyles = StyleSheet.create((theme) => ({
	box: (focused: boolean, invalid: boolean) => {
		const color = invalid ? theme.tones.bad.text : focused ? theme.colors.brand : theme.colors.controlBorder;
		return {
			flexDirection: "row",
			alignItems: "center",
			gap: theme.space.xs,
			minHeight: theme.sizes.control,
			paddingLeft: theme.space.sm,
			borderWidth: 1,
			borderRadius: theme.radii.control,
			borderColor: color,
			backgroundColor: theme.colors.card,
			boxShadow: `0 0 0 ${focused ? 1 : 0}px ${color}`,
		};
	},
	end: { marginRight: theme.space.sm },
}));
