import Lock from "lucide-react-native/icons/lock";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SettingsMenu } from "@/components/settings/SettingsMenu";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { EmptyState, Row, Screen, Stack, useWide } from "@/components/ui";
import { useMay } from "@/store/session";
import { settingsSections } from "./modules";
import { screens } from "./registry";
import type { ScreenName } from "./types";

/** Around every screen: the role check, a net for crashes, and the side menu of a settings section. */
export function ScreenFrame({ name, children }: PropsWithChildren<{ name: ScreenName }>): ReactNode {
	const { t } = useTranslation();
	const allowed = useMay(screens[name].permission);
	const hasMenu = useWide() && settingsSections.some((section) => section.screen === name);
	if (!allowed) {
		return (
			<Screen>
				<EmptyState icon={Lock} message={t("notAllowed.message")} title={t("notAllowed.title")} />
			</Screen>
		);
	}
	return (
		<Row align="stretch" gap="none" grow>
			{hasMenu && <SettingsMenu current={name} />}
			<Stack gap="none" grow>
				<ErrorBoundary>{children}</ErrorBoundary>
			</Stack>
		</Row>
	);
}
