import { MAX_SUPPLIER_XML_MB, supplierInvoiceRoutes } from "@pos/core/api/supplier-invoices";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Dialog, ProgressBar, Text, toast, toastError } from "@/components/ui";
import { files } from "@/devices/files";
import type { PickedFile } from "@/devices/files.types";
import { checkFileSize } from "@/devices/pickDocuments";
import { api, errorMessage } from "@/lib/api";
import { refreshTopics } from "@/lib/queryClient";

interface Outcome {
	uploaded: number;
	failures: { place: number; name: string; cause: string }[];
}

interface XmlUpload {
	pick: () => Promise<void>;
	busy: boolean;
	/** The progress, and then the files that were refused. */
	feedback: ReactNode;
}

/** Sends the chosen files one by one, so that a bad one stops no other. */
export function useXmlUpload(onUploaded: () => void): XmlUpload {
	const { t } = useTranslation(["suppliers", "common"]);
	const [progress, setProgress] = useState<{ done: number; total: number }>();
	const [outcome, setOutcome] = useState<Outcome>();

	async function upload(picked: PickedFile[]): Promise<void> {
		const failures: Outcome["failures"] = [];
		for (const [place, { name, bytes }] of picked.entries()) {
			setProgress({ done: place + 1, total: picked.length });
			try {
				checkFileSize(bytes.length, MAX_SUPPLIER_XML_MB);
				await api(supplierInvoiceRoutes.upload, { file: bytes });
			} catch (error) {
				failures.push({ place, name, cause: errorMessage(error) });
			}
		}
		setProgress(undefined);
		const uploaded = picked.length - failures.length;
		if (failures.length > 0) setOutcome({ uploaded, failures });
		else if (uploaded > 0) toast(t("upload.done", { count: uploaded }), "good");
		if (uploaded === 0) return;
		onUploaded();
		await refreshTopics(["supplierInvoices", "contacts"]);
	}

	const close = (): void => setOutcome(undefined);
	return {
		pick: () => files.pick({ multiple: true }).then(upload, toastError),
		busy: progress !== undefined,
		feedback: (
			<>
				{progress && (
					<ProgressBar label={t("upload.progress", progress)} value={(progress.done - 1) / progress.total} />
				)}
				{outcome && (
					<Dialog
						footer={<Button grow label={t("common:continue")} onPress={close} />}
						onClose={close}
						title={t("upload.failed", { count: outcome.failures.length })}
					>
						{outcome.uploaded > 0 && <Text>{t("upload.done", { count: outcome.uploaded })}</Text>}
						{outcome.failures.map(({ place, name, cause }) => (
							<Banner key={place} message={cause} title={name} tone="bad" />
						))}
					</Dialog>
				)}
			</>
		),
	};
}
