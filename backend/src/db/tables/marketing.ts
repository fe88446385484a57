import type { Generated } from "kysely";

export interface MarketingTables {
	campaigns: {
		seq: Generated<number>;
		id: string;
		subject: string;
		body: string;
		/** The start of its unsubscribe links. */
		publicUrl: string;
		sentAt: number;
		/** How many addresses it is for. Each ends up in one of the next three counts. */
		audience: number;
		recipients: number;
		failures: number;
		skipped: number;
		delayCause: string | null;
	};
	campaignFailures: { campaignId: string; email: string; name: string; cause: string };
	/** Contacts who once opted in and then left. */
	optOuts: { contactId: string };
}
