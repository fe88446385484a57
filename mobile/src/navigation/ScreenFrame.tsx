import Lock from "lucide-react-native/icons/lock";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SettingsMenu } from "@/components/settings/SettingsMenu";
import { BottomInset } from "@/components/shell/BottomInset";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { EmptyState, Row, Screen, useWide } from "@/components/ui";
import { useMay } from "@/store/session";
import { settingsSections } from "./modules";
import { screens } from "./registry";
import { SETUP_SCREEN } from "./tabs";
import type { ScreenName } from "./types";

/** Around every screen: the role check, a net for crashes, and the side menu of a settings section. */
export function ScreenFrame({ name, children }: PropsWithChildren<{ name: ScreenName }>): ReactNode {
	const { t } = useTranslation();
	const allowed = useMay(screens[name].permission);
	const wide = useWide();
	const hasMenu = wide && settingsSections.some((section) => section.screen === name);
	if (!allowed) {
		return (
			<Screen>
				<EmptyState icon={Lock} message={t("notAllowed.message")} title={t("notAllowed.title")} />
			</Screen>
		);
	}
	return (
		<Row align="stretch" gap="none" grow testID={`screen-${name}`}>
			{hasMenu && <SettingsMenu current={name} />}
			<BottomInset off={!wide && name !== SETUP_SCREEN}>
				<ErrorBoundary>{children}</ErrorBoundary>
			</BottomInset>
		</Row>
	);
}
