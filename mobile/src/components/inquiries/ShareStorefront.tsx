import { shopName } from "@pos/core/api/company";
import { STOREFRONT_PATH } from "@pos/core/inquiries/links";
import { posterHtml } from "@pos/core/inquiries/poster";
import ExternalLink from "lucide-react-native/icons/external-link";
import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Columns, QrCode, Section, Stack, Text, toast, toastError } from "@/components/ui";
import { files } from "@/devices/files";
import { printerPort } from "@/devices/printer";
import { currentLanguage } from "@/lib/i18n";
import { useCompany } from "@/store/session";

const THIS_COMPUTER = /\/\/(localhost|127\.0\.0\.1)\b/;

export function ShareStorefront(): ReactNode {
	const { t } = useTranslation("inquiries");
	const company = useCompany();
	if (company.publicUrl === null) return <Banner message={t("settings.noAddress")} tone="warning" />;
	const url = company.publicUrl + STOREFRONT_PATH.slice(0, -1);

	const share = (): Promise<void> =>
		files
			.shareText(url)
			.then((how) => (how === "copied" ? toast(t("settings.copied")) : undefined), toastError);
	const printPoster = (): Promise<void> =>
		printerPort
			.printPage(posterHtml(shopName(company), url, currentLanguage()))
			.catch(() => toast(t("settings.posterFailed"), "bad"));

	return (
		<Section hint={t("settings.linkHint")} title={t("settings.link")}>
			{THIS_COMPUTER.test(url) && <Banner message={t("settings.localOnly")} tone="warning" />}
			<Columns>
				<Stack align="center" gap="xxs">
					<QrCode label={t("settings.qr")} size={168} value={url} />
					<Text align="center" selectable variant="small" weight="medium">
						{url}
					</Text>
				</Stack>
				<Stack gap="xs">
					<Button icon={Share} label={t("settings.share")} onPress={share} variant="secondary" />
					<Button icon={Printer} label={t("settings.poster")} onPress={printPoster} variant="secondary" />
					<Button
						icon={ExternalLink}
						label={t("settings.open")}
						onPress={() => files.openUrl(url).catch(toastError)}
						variant="ghost"
					/>
				</Stack>
			</Columns>
		</Section>
	);
}
