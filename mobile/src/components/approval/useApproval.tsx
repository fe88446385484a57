import type { Excess } from "@pos/core/api/access";
import { type ReactNode, useState } from "react";
import { SupervisorPinDialog } from "./SupervisorPinDialog";

interface Approval {
	/** Asks for a supervisor's PIN. Gives the approver's name, or null if nobody approved. */
	requestApproval: (request: Excess) => Promise<string | null>;
	/** Render it inside the screen or dialog that asks. */
	approvalDialog: ReactNode;
}

export function useApproval(): Approval {
	const [approvalDialog, show] = useState<ReactNode>(null);
	const requestApproval = (request: Excess): Promise<string | null> =>
		new Promise((resolve) => {
			const answer = (approvedBy: string | null): void => {
				show(null);
				resolve(approvedBy);
			};
			show(<SupervisorPinDialog onAnswer={answer} request={request} />);
		});
	return { requestApproval, approvalDialog };
}
