import type { Inquiry } from "@pos/core/api/inquiries";
import type { InquiryKind, InquiryStatus } from "@pos/core/inquiries/states";
import type { Language } from "@pos/core/locales/language";
import type { Unit } from "@pos/core/units";
import type { Generated } from "kysely";
import type { Flag } from "../stored";

export interface InquiriesTables {
	inquiries: {
		seq: Generated<number>;
		id: string;
		token: string;
		reference: string;
		kind: InquiryKind;
		status: InquiryStatus;
		source: Inquiry["source"];
		language: Language;
		contact: string | null;
		/** The contact without the variations that reach the same inbox, for the limit per address. */
		mailbox: string | null;
		name: string | null;
		message: string | null;
		/** Equal for two requests that ask the same. */
		fingerprint: string | null;
		searchText: string;
		answer: string | null;
		holdUntil: number | null;
		mustTell: Flag;
		/** The member of staff who made the last change, if one did. */
		handledBy: string | null;
		documentId: string | null;
		/** When an active inquiry lapses, or a closed one loses its personal details. */
		dueAt: number | null;
		createdAt: number;
		updatedAt: number;
		version: number;
	};
	inquiryLines: {
		inquiryId: string;
		position: number;
		productId: string;
		name: string;
		unit: Unit;
		unitLabel: string | null;
		qty: number;
		/** The shop had too few when this was asked for. */
		wasShort: Flag;
		/** Repeats the inquiry's status, so that the check after every change of stock is one index look-up. */
		waiting: Flag;
	};
	missedSearches: { day: string; term: string; count: number };
}
