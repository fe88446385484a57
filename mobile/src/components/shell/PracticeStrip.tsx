import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui";
import { useCompany } from "@/store/session";

export function PracticeStrip(): ReactNode {
	const { t } = useTranslation();
	if (useCompany().env !== "sandbox") return null;
	return (
		<View role="banner" style={styles.strip}>
			<Text align="center" variant="caption" weight="medium">
				{t("practice")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	strip: { paddingVertical: 2, paddingHorizontal: theme.space.xs, backgroundColor: theme.colors.accent },
}));
