import type { Tone } from "@pos/core/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconShape } from "./Icon";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const toneIcons: Record<Tone, IconShape> = {
	good: CircleCheck,
	warning: TriangleAlert,
	bad: CircleAlert,
	info: Info,
	neutral: Info,
};

export interface Action {
	label: string;
	onPress: () => unknown;
}

interface BannerProps {
	message: string;
	title?: string;
	tone?: Tone;
	icon?: IconShape;
	action?: Action;
	/** Makes the whole banner a button. Not together with `action`. */
	onPress?: () => void;
}

export function Banner({ message, title, tone = "info", icon, action, onPress }: BannerProps): ReactNode {
	const banner = (
		<Row role={tone === "bad" ? "alert" : "status"} style={styles.banner(tone)}>
			<Icon color={tone} shape={icon ?? toneIcons[tone]} />
			<Stack gap="none" grow style={styles.words}>
				{!!title && (
					<Text color={tone} variant="small" weight="semibold">
						{title}
					</Text>
				)}
				<Text color={tone} variant="small">
					{message}
				</Text>
			</Stack>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text align="right" color={tone} variant="small" weight="semibold">
						{action.label}
					</Text>
				</Touchable>
			)}
			{onPress && <Icon color={tone} shape={ChevronRight} />}
		</Row>
	);
	return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}

const styles = StyleSheet.create((theme) => ({
	banner: (tone: Tone) => ({
		minHeight: theme.sizes.touch,
		paddingHorizontal: theme.space.sm,
		borderRadius: theme.radii.card,
		backgroundColor: theme.tones[tone].fill,
	}),
	words: { paddingVertical: theme.space.xs },
	action: { justifyContent: "center", minWidth: theme.sizes.touch, maxWidth: "40%" },
}));
