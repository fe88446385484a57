import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner, Button, Row, Stack } from "@/components/ui";

export function BluetoothDenied({ onRetry }: { onRetry: () => unknown }): ReactNode {
	const { t } = useTranslation(["printing", "common"]);
	return (
		<Stack gap="xs">
			<Banner message={t("faults.bluetoothDenied")} title={t("bluetooth.hidden")} tone="warning" />
			<Row wrap>
				<Button
					label={t("bluetooth.openSettings")}
					onPress={() => Linking.openSettings()}
					size="small"
					variant="secondary"
				/>
				<Button label={t("common:retry")} onPress={onRetry} size="small" variant="ghost" />
			</Row>
		</Stack>
	);
}
