import type { Document } from "@pos/core/api/documents";
import { useMutation } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Mail from "lucide-react-native/icons/mail";
import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Button, IconButton, Row, Stack, toast, toastError } from "@/components/ui";
import { printDocument } from "@/services/printing/print";
import { shareDocument } from "@/services/printing/share";
import { useCompany } from "@/store/session";
import { EmailDialog } from "./EmailDialog";
import { TargetDialog } from "./TargetDialog";
import { usePrintJob } from "./usePrintJob";
import { usePrintTargets, useUsualTarget } from "./usePrintTargets";

interface DocumentActionsProps {
	document: Document;
	/** True wherever the document is opened later: its paper says that it is a copy, and the drawer stays shut. */
	copy?: boolean;
}

/** A view may be drawn again, and a sale must print by itself only once. */
const printedUnasked = new Set<string>();

/** Print, Email and Share, for a document that is issued or still in the queue. */
export function DocumentActions({ document, copy = false }: DocumentActionsProps): ReactNode {
	const { t } = useTranslation("printing");
	const { publicUrl } = useCompany();
	const [dialog, setDialog] = useState<"target" | "email" | null>(null);
	const usual = useUsualTarget(document.type);
	const hasChoice = usePrintTargets().length > 1;
	const { print, printingTo, failure } = usePrintJob((target) =>
		printDocument(document, target, { publicUrl, copy }),
	);
	const share = useMutation({
		mutationFn: () => shareDocument(document, publicUrl),
		onSuccess: (outcome) => outcome === "copied" && toast(t("copied")),
		onError: toastError,
	});

	useEffect(() => {
		if (copy || !usual.printer?.automatic || printedUnasked.has(document.id)) return;
		printedUnasked.add(document.id);
		print(usual);
	});

	return (
		<Stack gap="xs">
			{failure}
			<Row align="stretch" wrap>
				<Row align="stretch" gap="xxs" style={styles.print}>
					<Button
						grow
						icon={Printer}
						label={t("print")}
						loading={!!printingTo}
						onPress={() => print(usual)}
						variant="secondary"
					/>
					{hasChoice && (
						<IconButton
							disabled={!!printingTo}
							icon={ChevronDown}
							label={t("chooseTarget")}
							onPress={() => setDialog("target")}
							variant="secondary"
						/>
					)}
				</Row>
				<Row align="stretch" style={styles.send}>
					<Button
						grow
						icon={Mail}
						label={t("email.action")}
						onPress={() => setDialog("email")}
						variant="secondary"
					/>
					<Button
						grow
						icon={Share2}
						label={t("share")}
						loading={share.isPending}
						onPress={() => share.mutate()}
						variant="secondary"
					/>
				</Row>
			</Row>
			{dialog === "email" && <EmailDialog document={document} onClose={() => setDialog(null)} />}
			{dialog === "target" && (
				<TargetDialog
					onChoose={(target) => {
						setDialog(null);
						print(target);
					}}
					onClose={() => setDialog(null)}
				/>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({
	print: { flexGrow: 1, flexBasis: 170 },
	send: { flexGrow: 2, flexBasis: 250 },
});
