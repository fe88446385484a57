import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SplitPage } from "@/components/access/SplitPage";
import { Banner, Text } from "@/components/ui";

export function InsecurePageScreen(): ReactNode {
	const { t } = useTranslation("access");
	return (
		<SplitPage title={t("insecure.title")}>
			<Text color="soft">{t("insecure.why")}</Text>
			<Banner message={t("insecure.certificate")} />
			<Text color="soft">{t("insecure.otherwise")}</Text>
		</SplitPage>
	);
}
