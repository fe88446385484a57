import type { Audience } from "@pos/core/api/campaigns";
import { wordRefusal } from "@pos/core/refusal";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";
import { useAppNavigation } from "@/navigation/types";
import { useConnection } from "@/services/sync/connection";
import { useCompany } from "@/store/session";

type Block = "offline" | "noPublicUrl" | "noAudience" | null;

/** Why a campaign cannot be sent now. It can still be written. */
export function useSendingBlock(audience: Audience | undefined): Block {
	const { online } = useConnection();
	const { publicUrl } = useCompany();
	if (!online) return "offline";
	if (!publicUrl) return "noPublicUrl";
	return audience?.count === 0 ? "noAudience" : null;
}

export function SendingBlock({ block }: { block: Block }): ReactNode {
	const { t } = useTranslation("marketing");
	const navigation = useAppNavigation();
	if (block === "offline") return <Banner icon={WifiOff} message={t("offline")} tone="warning" />;
	if (block === "noPublicUrl")
		return (
			<Banner message={wordRefusal("campaign_needs_public_url", {}, currentLanguage())} tone="warning" />
		);
	return block && <Banner message={t("noAudience")} onPress={() => navigation.navigate("Contacts")} />;
}
