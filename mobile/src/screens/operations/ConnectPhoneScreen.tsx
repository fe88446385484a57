import { isLoopbackUrl, operationsRoutes } from "@pos/core/api/operations";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Card,
	Columns,
	EmptyState,
	QrCode,
	QueryView,
	Screen,
	Select,
	Stack,
	Text,
} from "@/components/ui";
import { useRouteQuery } from "@/lib/routeHooks";
import { serverAddress } from "@/store/settings";

function ConnectCode({ known }: { known: string[] }): ReactNode {
	const { t } = useTranslation("operations");
	const [chosen, choose] = useState<string | null>(null);
	// The address that this device uses comes first: it is known to work.
	const addresses = [...new Set([serverAddress(), ...known])].filter((url) => !isLoopbackUrl(url));
	const address = chosen ?? addresses[0];
	if (!address)
		return <EmptyState icon={WifiOff} message={t("connect.local")} title={t("connect.localTitle")} />;
	return (
		<>
			<Card>
				<Columns>
					<Stack align="center" gap="xxs">
						<QrCode
							label={t("connect.qr", { address })}
							size={200}
							value={`hardwarepos://connect?server=${encodeURIComponent(address)}`}
						/>
						<Text align="center" selectable weight="medium">
							{address}
						</Text>
					</Stack>
					<Stack gap="sm">
						<Text>{t("connect.install")}</Text>
						<Text>{t("connect.scan")}</Text>
						<Text>{t("connect.signIn")}</Text>
					</Stack>
				</Columns>
				{addresses.length > 1 && (
					<Select
						label={t("connect.address")}
						onChange={choose}
						options={addresses.map((value) => ({ value, label: value }))}
						value={address}
					/>
				)}
			</Card>
			{address.startsWith("https:") ? (
				<Banner message={t("connect.browser", { address })} />
			) : (
				<Banner message={t("connect.plain")} tone="warning" />
			)}
		</>
	);
}

export function ConnectPhoneScreen(): ReactNode {
	const { t } = useTranslation(["operations", "common"]);
	return (
		<Screen subtitle={t("connect.subtitle")} title={t("common:screens.ConnectPhone")} width="form">
			<QueryView query={useRouteQuery("company", operationsRoutes.addresses)}>
				{({ items }) => <ConnectCode known={items} />}
			</QueryView>
		</Screen>
	);
}
