import type { Excess } from "@pos/core/api/access";
import type { ReactNode } from "react";
import { useApproval } from "@/components/approval/useApproval";
import { isRefusal } from "@/lib/errors";

interface WithApproval {
	/** Runs the call, and once more with a supervisor's PIN if it is past a limit. Null if nobody approves. */
	withApproval: <Result>(documentId: string, call: () => Promise<Result>) => Promise<Result | null>;
	approvalDialog: ReactNode;
}

export function useWithApproval(): WithApproval {
	const { requestApproval, approvalDialog } = useApproval();
	const withApproval: WithApproval["withApproval"] = (documentId, call) =>
		call().catch(async (error: unknown) => {
			if (!(isRefusal(error, "refund_over_limit") || isRefusal(error, "discount_over_limit"))) throw error;
			const kind = error.code === "refund_over_limit" ? "refund" : "discount";
			const { upTo, givenAway, saleId } = error.details as Excess;
			return (await requestApproval({ documentId, kind, upTo, givenAway, saleId })) ? call() : null;
		});
	return { withApproval, approvalDialog };
}
