import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";

const MOST_SHOWN = 3;

/** A long sale can have hundreds of warnings, which must not push the buttons away. */
export function WarningList({ messages }: { messages: string[] }): ReactNode {
	const { t } = useTranslation("sale");
	if (messages.length === 0) return null;
	const rest = messages.length - MOST_SHOWN;
	const shown = [...messages.slice(0, MOST_SHOWN), ...(rest > 0 ? [t("stock.more", { count: rest })] : [])];
	return <Banner message={shown.join("\n")} tone="warning" />;
}
