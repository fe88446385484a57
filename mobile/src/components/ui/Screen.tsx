import {
	NavigationContext,
	NavigationRouteContext,
	useNavigation,
	usePreventRemove,
} from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ComponentProps, type PropsWithChildren, type ReactNode, use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { page } from "@/devices/page";
import { touch } from "@/devices/touch";
import { Banner } from "./Banner";
import { Button, IconButton } from "./Button";
import { FrameContext, useFrame } from "./frame";
import { Row, Stack, useWide } from "./Layout";
import { confirmDiscard } from "./prompts";
import { Text } from "./Text";

interface HeaderProps {
	title: string;
	subtitle?: string;
	actions?: ReactNode;
	/** The arrow shows when there is a screen to go back to. False hides it; a function replaces what it does. */
	back?: false | (() => void);
}

function useGoBack(): (() => void) | undefined {
	const navigation = use(NavigationContext);
	const route = use(NavigationRouteContext);
	if (!navigation || navigation.getState().routes[0]?.key === route?.key) return undefined;
	return () => navigation.goBack();
}

export function ScreenHeader({ title, subtitle, actions, back }: HeaderProps): ReactNode {
	const { t } = useTranslation();
	const usualBack = useGoBack();
	const goBack = back ?? usualBack;
	return (
		<Row justify="between" wrap>
			<Row gap="xxs" style={styles.heading(!!goBack)}>
				{goBack && <IconButton icon={ArrowLeft} label={t("back")} onPress={goBack} style={styles.back} />}
				<Stack gap="none" style={styles.titles}>
					<Text role="heading" variant="title">
						{title}
					</Text>
					{!!subtitle && (
						<Text color="muted" variant="small">
							{subtitle}
						</Text>
					)}
				</Stack>
			</Row>
			{actions && (
				<Row style={styles.titles} wrap>
					{actions}
				</Row>
			)}
		</Row>
	);
}

function LeaveGuard({ active }: { active: boolean }): null {
	const navigation = useNavigation();
	usePreventRemove(active, async ({ data }) => {
		if (await confirmDiscard()) navigation.dispatch(data.action);
	});
	return null;
}

interface ScreenProps extends Partial<HeaderProps> {
	/** False when the content is a list that scrolls by itself. */
	scroll?: boolean;
	/** `form` keeps lines short on a wide screen. */
	width?: "full" | "form";
	/** What a list is for, such as adding to it: in the header when wide, and under the thumb on a phone. */
	mainAction?: ComponentProps<typeof Button> | false;
	/** Buttons, pinned at the bottom. */
	footer?: ReactNode;
	/** A `SidePanel`, at the right. */
	aside?: ReactNode;
	/** Asks before leaving. A `Form` inside says so by itself. */
	dirty?: boolean;
}

export function Screen({
	title,
	scroll = true,
	width = "full",
	mainAction,
	actions,
	footer,
	aside,
	dirty,
	children,
	...header
}: PropsWithChildren<ScreenProps>): ReactNode {
	const wide = useWide();
	const inNavigator = use(NavigationRouteContext) !== undefined;
	const { frame, formDirty, problem } = useFrame();
	const unsaved = dirty || formDirty;
	useEffect(() => (unsaved ? page.askBeforeClosing() : undefined), [unsaved]);

	const mainButton = mainAction && <Button grow={!wide} {...mainAction} />;
	const buttons = footer || (!wide && mainButton);
	const lane = styles.lane(wide, width === "form");
	return (
		<FrameContext value={frame}>
			{inNavigator && <LeaveGuard active={unsaved} />}
			<Row align="stretch" gap="none" grow role="main" style={styles.page}>
				<Stack gap="none" grow style={styles.main(wide)}>
					{title !== undefined && (
						<View style={lane}>
							<ScreenHeader actions={actions || (wide && mainButton)} title={title} {...header} />
						</View>
					)}
					{scroll ? (
						<touch.FormScroll>
							<Stack gap="md" style={[lane, styles.content]}>
								{children}
							</Stack>
						</touch.FormScroll>
					) : (
						<Stack grow style={lane}>
							{children}
						</Stack>
					)}
					{(!!problem || !!buttons) && (
						<Stack gap="xs" style={[lane, styles.footer]}>
							{!!problem && <Banner message={problem} tone="bad" />}
							{!!buttons && (
								<Row justify="end" wrap>
									{buttons}
								</Row>
							)}
						</Stack>
					)}
				</Stack>
				{aside}
			</Row>
		</FrameContext>
	);
}

interface SidePanelProps {
	footer?: ReactNode;
	scroll?: boolean;
}

/** The panel at the right of a wide screen: the order, or the chosen row's details. */
export function SidePanel({ footer, scroll = true, children }: PropsWithChildren<SidePanelProps>): ReactNode {
	const content = (
		<Stack grow={!scroll} padding="lg" style={scroll && styles.content}>
			{children}
		</Stack>
	);
	return (
		<View role="complementary" style={styles.panel}>
			{scroll ? (
				<ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
					{content}
				</ScrollView>
			) : (
				content
			)}
			{!!footer && <Row style={styles.panelFooter}>{footer}</Row>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	page: { backgroundColor: theme.colors.page },
	main: (wide: boolean) => ({ paddingTop: wide ? theme.space.md : theme.space.sm }),
	lane: (wide: boolean, narrow: boolean) => ({
		width: "100%",
		maxWidth: narrow ? 760 : "100%",
		alignSelf: "center",
		paddingHorizontal: wide ? theme.space.lg : theme.space.md,
		paddingBottom: theme.space.sm,
	}),
	content: { flexGrow: 1 },
	footer: { paddingTop: theme.space.xs },
	// The actions drop to their own line before a long word of the title would break.
	heading: (withArrow: boolean) => ({
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: withArrow ? 200 : 160,
		minHeight: theme.sizes.control,
	}),
	titles: { flexShrink: 1 },
	back: { marginLeft: -theme.space.sm },
	panel: {
		width: "34%",
		minWidth: 300,
		maxWidth: 400,
		borderLeftWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.card,
	},
	panelFooter: {
		paddingHorizontal: theme.space.lg,
		paddingBottom: theme.space.lg,
		paddingTop: theme.space.xs,
	},
}));
