import Delete from "lucide-react-native/icons/delete";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Icon, Row, Stack, Text, Touchable } from "@/components/ui";

const ERASE = "erase";

const keyRows = [
	["7", "8", "9", ERASE],
	["4", "5", "6", "000"],
	["1", "2", "3", "00"],
	["0", ","],
];

/** Edits the text of an amount. A keyboard has its own keys, so Tab passes these by. */
export const Keypad = memo(function Keypad({
	onEdit,
}: {
	onEdit: (edit: (text: string) => string) => void;
}): ReactNode {
	const { t } = useTranslation("sale");
	return (
		<Stack gap="xs">
			{keyRows.map((keys) => (
				<Row key={keys[0]}>
					{keys.map((key) => (
						<Touchable
							aria-label={key === ERASE ? t("payment.erase") : key}
							key={key}
							onPress={() => onEdit((text) => (key === ERASE ? text.slice(0, -1) : text + key))}
							style={styles.key(key === "0")}
							tabIndex={-1}
						>
							{key === ERASE ? <Icon color="brand" shape={Delete} /> : <Text variant="heading">{key}</Text>}
						</Touchable>
					))}
				</Row>
			))}
		</Stack>
	);
});

const styles = StyleSheet.create((theme) => ({
	key: (threeWide: boolean) => ({
		flexGrow: threeWide ? 3 : 1,
		flexBasis: threeWide ? 2 * theme.space.xs : 0,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radii.control,
		backgroundColor: theme.tones.neutral.fill,
	}),
}));
