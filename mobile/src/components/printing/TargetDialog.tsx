import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog, ListRow, Stack } from "@/components/ui";
import type { PrintTarget } from "@/services/printing/print";
import { printerIcons } from "./printerLooks";
import { usePrintTargets } from "./usePrintTargets";

interface TargetDialogProps {
	onChoose: (target: PrintTarget) => void;
	onClose: () => void;
}

export function TargetDialog({ onChoose, onClose }: TargetDialogProps): ReactNode {
	const { t } = useTranslation("printing");
	return (
		<Dialog onClose={onClose} size="small" title={t("chooseTarget")}>
			<Stack gap="xs">
				{usePrintTargets().map((target) => {
					const { printer, design } = target;
					const paper = t(`papers.${design.paper}`);
					return (
						<ListRow
							icon={printerIcons[printer?.kind ?? "system"]}
							key={printer?.id ?? design.paper}
							onPress={() => onChoose(target)}
							subtitle={printer ? paper : t("kinds.system")}
							title={printer?.name ?? paper}
						/>
					);
				})}
			</Stack>
		</Dialog>
	);
}
