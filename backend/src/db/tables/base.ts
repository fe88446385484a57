import type { IdType } from "@pos/core/api/fields";
import type { Role } from "@pos/core/permissions";
import type { Generated } from "kysely";
import type { Flag } from "../stored";

export interface BaseTables {
	migrations: { name: string; appliedAt: number };
	settings: { name: string; value: string };
	counters: { name: string; value: number };
	files: { id: string; contentType: string; bytes: Buffer };
	jobs: {
		id: Generated<number>;
		kind: string;
		key: string | null;
		payload: string;
		runAt: number;
		leasedUntil: number;
		attempts: number;
		/** Rises when a keyed job is asked for again, so that a run under way does not erase the request. */
		revision: number;
		lastError: string | null;
	};
	users: {
		id: string;
		email: string;
		name: string | null;
		role: Role;
		maxDiscountPct: number;
		maxRefundAmount: number;
		supervisorPinHash: string | null;
		active: Flag;
	};
	sessions: { tokenHash: string; userId: string; caller: string; expiresAt: number };
	passcodes: { email: string; caller: string; codeHash: string; expiresAt: number };
	tries: { key: string; count: number; resetsAt: number };
	approvals: {
		documentId: string;
		kind: "discount" | "refund";
		upTo: number;
		givenAway: number;
		saleId: string | null;
		requestedBy: string;
		approvedBy: string;
		createdAt: number;
	};
	contacts: {
		id: string;
		kind: "customer" | "supplier";
		idType: IdType | null;
		idNumber: string | null;
		name: string;
		email: string | null;
		phone: string | null;
		activityCode: string | null;
		marketingOptIn: Flag;
		exemption: string | null;
		/** The folded name, then the ID, email and phone: both the sort order and what a search reads. */
		searchText: string;
		/** Goes up with each change to any contact, in commit order. */
		version: number;
	};
}
