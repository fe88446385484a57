import { colors, tones } from "@pos/core/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconShape } from "./Icon";
import { type Ink, inks } from "./ink";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const NONE = "transparent";

const looks = {
	primary: { fill: colors.brand, border: colors.brand, ink: "onBrand" },
	secondary: { fill: colors.card, border: colors.brand, ink: "brand" },
	neutral: { fill: colors.card, border: colors.border, ink: "text" },
	ghost: { fill: NONE, border: NONE, ink: "brand" },
	danger: { fill: tones.bad.fill, border: tones.bad.text, ink: "bad" },
} satisfies Record<string, { fill: string; border: string; ink: Ink }>;
type Variant = keyof typeof looks;

const heights = { small: 44, regular: 48, large: 56 };

interface ButtonProps extends Omit<TouchableProps, "children"> {
	label: string;
	variant?: Variant;
	size?: keyof typeof heights;
	icon?: IconShape;
	/** Shows a spinner and takes no more presses. */
	loading?: boolean;
	grow?: boolean;
}

export function Button({
	label,
	variant = "primary",
	size = "regular",
	icon,
	loading,
	grow,
	style,
	onPress,
	...rest
}: ButtonProps): ReactNode {
	const { ink } = looks[variant];
	return (
		<Touchable
			aria-busy={loading}
			{...rest}
			onPress={loading ? undefined : onPress}
			style={[
				styles.frame(variant, heights[size]),
				styles.padded(size === "small"),
				grow && styles.grow,
				style,
			]}
		>
			{loading ? (
				<ActivityIndicator aria-hidden color={inks[ink]} />
			) : (
				icon && <Icon color={ink} shape={icon} size={18} />
			)}
			<Text
				align="center"
				color={ink}
				style={styles.label}
				variant={size === "large" ? "body" : "small"}
				weight="semibold"
			>
				{label}
			</Text>
		</Touchable>
	);
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
	icon: IconShape;
	/** What a screen reader says. */
	label: string;
	variant?: Variant;
}

export function IconButton({ icon, label, variant = "ghost", style, ...rest }: IconButtonProps): ReactNode {
	return (
		<Touchable aria-label={label} {...rest} style={[styles.frame(variant, heights.small), style]}>
			<Icon color={looks[variant].ink} shape={icon} size={variant === "ghost" ? 22 : 20} />
		</Touchable>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: (variant: Variant, height: number) => ({
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space.xs,
		minHeight: height,
		minWidth: theme.sizes.touch,
		maxWidth: "100%",
		borderWidth: 1,
		borderRadius: theme.radii.control,
		borderColor: looks[variant].border,
		backgroundColor: looks[variant].fill,
	}),
	padded: (small: boolean) => ({
		paddingHorizontal: small ? theme.space.sm : theme.space.md,
		paddingVertical: theme.space.xxs,
	}),
	grow: { flexGrow: 1, flexShrink: 1 },
	label: { flexShrink: 1 },
}));
