import type { Environment } from "@pos/core/api/company";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "@/components/ui";
import { CabysSection } from "./CabysSection";
import { CredentialsDialog } from "./CredentialsDialog";
import { EnvironmentSection } from "./EnvironmentSection";
import { GoLiveSection } from "./GoLiveSection";
import { useTaxStatus } from "./useTax";

export function TaxSettingsScreen(): ReactNode {
	const { t } = useTranslation();
	const [loadingKeyOf, loadKeyOf] = useState<Environment | null>(null);
	return (
		<Screen title={t("screens.TaxSettings")} width="form">
			<QueryView query={useTaxStatus()}>
				{(status) => (
					<>
						{status.env === "sandbox" && (
							<EnvironmentSection env="sandbox" onLoadKey={() => loadKeyOf("sandbox")} status={status} />
						)}
						<EnvironmentSection env="production" onLoadKey={() => loadKeyOf("production")} status={status} />
						{status.env === "sandbox" && (
							<GoLiveSection onLoadKey={() => loadKeyOf("production")} status={status} />
						)}
						<CabysSection />
					</>
				)}
			</QueryView>
			{loadingKeyOf && <CredentialsDialog env={loadingKeyOf} onClose={() => loadKeyOf(null)} />}
		</Screen>
	);
}
