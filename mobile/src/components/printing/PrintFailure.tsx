import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { PrinterFault } from "@/devices/printerPort";
import { errorMessage } from "@/lib/errors";

interface PrintFailureProps {
	error: unknown;
	title?: string;
	onRetry: () => unknown;
}

export function PrintFailure({ error, title, onRetry }: PrintFailureProps): ReactNode {
	const { t } = useTranslation(["printing", "common"]);
	return (
		<Banner
			action={{ label: t("common:retry"), onPress: onRetry }}
			message={error instanceof PrinterFault ? t(`faults.${error.reason}`) : errorMessage(error)}
			title={title}
			tone="bad"
		/>
	);
}
