import Store from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomInset } from "@/components/shell/BottomInset";
import { PracticeStrip } from "@/components/shell/PracticeStrip";
import { SyncProvider } from "@/components/sync/SyncProvider";
import { Button, EmptyState, ErrorState, Screen, Skeleton } from "@/components/ui";
import { isRefusal } from "@/lib/errors";
import { CompanySetupScreen } from "@/screens/access/CompanySetupScreen";
import { useFreshStationery } from "@/services/printing/stationery";
import { useSessionRefresh } from "@/services/queries/useSessionRefresh";
import { endSession, useMay, useSession } from "@/store/session";
import { AppNavigator } from "./AppNavigator";
import { SETUP_SCREEN } from "./tabs";

/** The app once there is a company, and the way to one before that. */
export function SignedIn(): ReactNode {
	const { t } = useTranslation(["access", "common"]);
	const { error, refetch } = useSessionRefresh();
	useFreshStationery();
	const hasCompany = useSession((session) => session.company !== null);
	const maySetUp = useMay("manage");
	const missing = isRefusal(error, "company_missing");
	// Setup stays open until it says it is done: the company exists before its logo is saved.
	const [setup, setSetup] = useState<"open" | "done">();
	if (missing && maySetUp && !setup) setSetup("open");

	if (setup !== "open" && hasCompany) {
		return (
			<SyncProvider>
				<PracticeStrip />
				<AppNavigator opensOn={setup && SETUP_SCREEN} />
			</SyncProvider>
		);
	}
	const signOut = (
		<Button label={t("common:signOut")} onPress={() => endSession("signedOut")} variant="ghost" />
	);
	return (
		<BottomInset>
			{setup === "open" ? (
				<CompanySetupScreen actions={signOut} onDone={() => setSetup("done")} />
			) : (
				<Screen width="form">
					{!error && <Skeleton rows={5} />}
					{missing && (
						<EmptyState
							action={{ label: t("common:retry"), onPress: refetch }}
							icon={Store}
							message={t("noCompany.message")}
							title={t("noCompany.title")}
						>
							{signOut}
						</EmptyState>
					)}
					{error && !missing && (
						<ErrorState error={error} onRetry={refetch}>
							{signOut}
						</ErrorState>
					)}
				</Screen>
			)}
		</BottomInset>
	);
}
