import type { Tone } from "@pos/core/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row } from "@/components/ui";
import { useConnection, useSyncProgress } from "@/services/sync/connection";
import type { LinkStatus } from "@/services/sync/Link";

const tones: Record<LinkStatus, Tone> = {
	live: "good",
	connecting: "neutral",
	slow: "warning",
	offline: "warning",
};

/** Whether the quantities on the screen are live. */
export function SyncPill(): ReactNode {
	const { t } = useTranslation("sync");
	const { status } = useConnection();
	const progress = useSyncProgress();
	return (
		<Row testID="sync-pill">
			{progress === null ? (
				<Badge dot label={t(`status.${status}`)} tone={tones[status]} />
			) : (
				<Badge dot label={t("downloading", { percent: Math.floor(progress * 100) })} tone="info" />
			)}
		</Row>
	);
}
