import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { limitsText } from "@/components/staff/limits";
import { PasskeysSection } from "@/components/staff/PasskeysSection";
import { PinSection } from "@/components/staff/PinSection";
import { Badge, Screen, Section, Text } from "@/components/ui";
import { useCompany, useMay, useUser } from "@/store/session";

export function AccountScreen(): ReactNode {
	const { t } = useTranslation(["staff", "common"]);
	const user = useUser();
	const { currency } = useCompany();
	return (
		<Screen title={t("common:screens.Account")} width="form">
			<Section
				action={<Badge label={t(`common:roles.${user.role}`)} tone="info" />}
				hint={user.name === user.email ? undefined : user.email}
				title={user.name}
			>
				<Text variant="small">{limitsText(user, currency) ?? t(`roleHints.${user.role}`)}</Text>
			</Section>
			{useMay("sell") && <PinSection />}
			<PasskeysSection />
		</Screen>
	);
}
