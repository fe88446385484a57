import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { touch } from "@/devices/touch";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { DialogBox } from "./DialogBox";
import { usePrompts } from "./prompts";
import { Text } from "./Text";

const NOTICE_MS = 4000;
const FAILURE_MS = 9000;

/** Shows `confirm` and `toast`. The app has one and so has each dialog; only the top one draws. */
export function PromptHost({ layer }: { layer?: string }): ReactNode {
	const { t } = useTranslation();
	const { question, notice, layers } = usePrompts();
	const onTop = layers.at(-1) === layer;

	useEffect(() => {
		if (!notice || !onTop) return;
		AccessibilityInfo.announceForAccessibility(notice.message);
		const timer = setTimeout(
			() => usePrompts.setState({ notice: null }),
			notice.tone === "bad" ? FAILURE_MS : NOTICE_MS,
		);
		return () => clearTimeout(timer);
	}, [notice, onTop]);

	if (!onTop) return null;
	return (
		<>
			{notice && (
				<View pointerEvents="none" style={styles.noticeLane}>
					<View style={styles.noticeWidth}>
						<touch.DropIn>
							<View style={styles.notice}>
								<Banner {...notice} />
							</View>
						</touch.DropIn>
					</View>
				</View>
			)}
			{question && (
				<DialogBox
					footer={
						<>
							<Button
								grow
								label={question.cancelLabel ?? t("cancel")}
								onPress={() => question.answer(false)}
								variant="neutral"
							/>
							<Button
								grow
								label={question.confirmLabel}
								onPress={() => question.answer(true)}
								variant={question.danger ? "danger" : "primary"}
							/>
						</>
					}
					onClose={() => question.answer(false)}
					size="small"
					title={question.title}
				>
					{!!question.message && <Text color="soft">{question.message}</Text>}
				</DialogBox>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme, runtime) => ({
	noticeLane: {
		position: "absolute",
		top: runtime.insets.top + theme.space.xl,
		left: theme.space.md,
		right: theme.space.md,
		alignItems: "center",
	},
	noticeWidth: { width: "100%", maxWidth: 440 },
	notice: {
		borderRadius: theme.radii.card,
		boxShadow: "0 4px 16px rgba(10, 10, 10, 0.25)",
	},
}));
