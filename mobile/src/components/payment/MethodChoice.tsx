import { paymentMethods } from "@pos/core/api/documents";
import { receiptWording } from "@pos/core/locales/receipt";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import Landmark from "lucide-react-native/icons/landmark";
import Smartphone from "lucide-react-native/icons/smartphone";
import Split from "lucide-react-native/icons/split";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconShape, Text, Touchable, useWide } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";

const ways = [...paymentMethods, "split", "credit"] as const;
export type WayToPay = (typeof ways)[number];

const icons: Record<WayToPay, IconShape> = {
	cash: Banknote,
	card: CreditCard,
	transfer: Landmark,
	sinpe: Smartphone,
	split: Split,
	credit: CalendarClock,
};

interface MethodChoiceProps {
	value: WayToPay;
	onChange: (way: WayToPay) => void;
	offersCredit: boolean;
}

/** A column on a wide screen, and tiles on a phone. */
export function MethodChoice({ value, onChange, offersCredit }: MethodChoiceProps): ReactNode {
	const { t } = useTranslation("sale");
	const say = receiptWording(currentLanguage());
	const wide = useWide();
	return (
		<View aria-label={t("payment.method")} role="radiogroup" style={styles.group(wide)}>
			{ways
				.filter((way) => way !== "credit" || offersCredit)
				.map((way) => (
					<Touchable
						aria-checked={way === value}
						key={way}
						onPress={() => onChange(way)}
						role="radio"
						style={[styles.way(way === value), wide ? styles.row : styles.tile]}
					>
						{wide && <Icon color={way === value ? "brand" : "soft"} shape={icons[way]} />}
						<Text
							color={way === value ? "brand" : "soft"}
							variant={wide ? "body" : "small"}
							weight={way === value ? "semibold" : "medium"}
						>
							{way === "split" || way === "credit" ? t(`payment.${way}`) : say(way)}
						</Text>
					</Touchable>
				))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: (wide: boolean) => ({
		flexDirection: wide ? "column" : "row",
		flexWrap: wide ? "nowrap" : "wrap",
		gap: theme.space.xs,
	}),
	way: (chosen: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		borderWidth: 1,
		borderRadius: theme.radii.card,
		borderColor: chosen ? theme.colors.brand : theme.colors.border,
		backgroundColor: chosen ? theme.colors.brandTint : theme.colors.card,
	}),
	row: { minWidth: 220, minHeight: 56, gap: theme.space.sm, paddingHorizontal: theme.space.md },
	tile: { flexGrow: 1, flexBasis: "30%", justifyContent: "center" },
}));
