import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui";
import type { PrintTarget } from "@/services/printing/print";
import { PrintFailure } from "./PrintFailure";

interface PrintJob {
	print: (target: PrintTarget) => void;
	/** Where the running job goes. */
	printingTo: PrintTarget | undefined;
	/** What went wrong, with a retry on the same printer. */
	failure: ReactNode;
}

export function usePrintJob(run: (target: PrintTarget) => Promise<void>): PrintJob {
	const { t } = useTranslation("printing");
	const {
		mutate,
		variables: target,
		error,
		isPending,
	} = useMutation({
		mutationFn: (to: PrintTarget) => run(to),
		onSuccess(_result, { printer }) {
			if (printer && printer.kind !== "system") toast(t("sentTo", { name: printer.name }));
		},
	});
	const title = target?.printer ? t("failedOn", { name: target.printer.name }) : t("failed");
	return {
		print: mutate,
		printingTo: isPending ? target : undefined,
		failure: error && target && <PrintFailure error={error} onRetry={() => mutate(target)} title={title} />,
	};
}
