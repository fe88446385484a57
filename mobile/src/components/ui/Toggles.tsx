import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ToggleProps extends FieldProps {
	value: boolean;
	onChange: (value: boolean) => void;
}

function Toggle({
	role,
	mark,
	label,
	hideLabel,
	hint,
	error,
	disabled,
	value,
	onChange,
}: ToggleProps & { role: "checkbox" | "switch"; mark: ReactNode }): ReactNode {
	return (
		<Field error={error} hideLabel label={label}>
			<Touchable
				aria-checked={value}
				aria-label={label}
				disabled={disabled}
				onPress={() => onChange(!value)}
				role={role}
				style={styles.row(role === "switch")}
			>
				{mark}
				{!hideLabel && (
					<Stack gap="none" style={styles.words}>
						<Text>{label}</Text>
						{!!hint && (
							<Text color="muted" variant="small">
								{hint}
							</Text>
						)}
					</Stack>
				)}
			</Touchable>
		</Field>
	);
}

export function Checkbox(props: ToggleProps): ReactNode {
	const mark = (
		<View style={styles.box(props.value)}>
			{props.value && <Icon color="onBrand" shape={Check} size={18} />}
		</View>
	);
	return <Toggle {...props} mark={mark} role="checkbox" />;
}

/** For a setting that takes effect at once. */
export function Switch(props: ToggleProps): ReactNode {
	const mark = (
		<View style={styles.track(props.value)}>
			<View style={styles.thumb} />
		</View>
	);
	return <Toggle {...props} mark={mark} role="switch" />;
}

const styles = StyleSheet.create((theme) => ({
	row: (markLast: boolean) => ({
		flexDirection: markLast ? "row-reverse" : "row",
		alignItems: "center",
		gap: theme.space.sm,
		minWidth: theme.sizes.touch,
	}),
	words: { flexGrow: 1, flexShrink: 1 },
	box: (on: boolean) => ({
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: theme.radii.control,
		borderColor: on ? theme.colors.brand : theme.colors.controlBorder,
		backgroundColor: on ? theme.colors.brand : theme.colors.card,
	}),
	track: (on: boolean) => ({
		width: 48,
		padding: 3,
		borderRadius: 14,
		alignItems: on ? "flex-end" : "flex-start",
		backgroundColor: on ? theme.colors.brand : theme.colors.controlBorder,
	}),
	thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: theme.colors.card },
}));
