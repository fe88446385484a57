import type { CampaignText } from "@pos/core/api/campaigns";
import { shopName } from "@pos/core/api/company";
import { marketingText } from "@pos/core/locales/marketing";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card, Stack, Text } from "@/components/ui";
import { useCompany } from "@/store/session";

/** The mail as a customer sees it. */
export function OfferPreview({ subject, body }: CampaignText): ReactNode {
	const shop = shopName(useCompany());
	return (
		<Card gap="none" padding="none" testID="offer-preview">
			<Stack padding="md">
				<Text variant="subheading">{subject}</Text>
			</Stack>
			<Stack padding="md" style={styles.letterhead}>
				<Text color="brand" variant="heading">
					{shop}
				</Text>
			</Stack>
			<Stack gap="lg" padding="md">
				<Text selectable>{body}</Text>
				<Text color="muted" style={styles.link} variant="caption">
					{marketingText.mailFooter(shop)}
				</Text>
			</Stack>
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	letterhead: { backgroundColor: theme.colors.cream },
	link: { textDecorationLine: "underline" },
}));
