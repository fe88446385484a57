import { type Contact, contactRoutes } from "@pos/core/api/contacts";
import { MAX_PAGE_SIZE } from "@pos/core/api/fields";
import { foldText } from "@pos/core/text";
import { createStore } from "zustand/vanilla";
import type { LocalDatabase } from "../../db/database";
import { readValue, saveValue } from "../../db/savedValues";
import { coalesce } from "./coalesce";
import type { Call } from "./ports";

const searchTexts = new WeakMap<Contact, string>();

function searchTextOf(contact: Contact): string {
	const text =
		searchTexts.get(contact) ??
		foldText([contact.name, contact.idNumber, contact.email, contact.phone].join(" "));
	searchTexts.set(contact, text);
	return text;
}

/** Every word must be in the name, ID, email or phone. IDs and phones may be typed with their hyphens. */
export function searchCustomers(customers: readonly Contact[], q: string, limit: number): Contact[] {
	const words = foldText(q)
		.split(/\s+/)
		.map((word) => (/^[\d-]+$/.test(word) ? word.replace(/-/g, "").replace(/^0(?=\d{9}$)/, "") : word));
	return customers
		.filter((contact) => words.every((word) => searchTextOf(contact).includes(word)))
		.slice(0, limit);
}

/** The shop's customers, kept on the device so that an invoice can be made with no connection. */
export class CustomerCache {
	readonly state = createStore<{ all: Contact[] }>(() => ({ all: [] }));
	private readonly db: LocalDatabase;
	private readonly call: Call;
	private readonly queued: () => Contact[];

	/** `queued` gives the customers that the server does not have yet. */
	constructor(db: LocalDatabase, call: Call, queued: () => Contact[]) {
		this.db = db;
		this.call = call;
		this.queued = queued;
	}

	async load(): Promise<void> {
		this.state.setState({ all: (await readValue(this.db, "customers")) ?? [] });
	}

	/** Puts a new customer at hand before the server lists them. */
	add(contact: Contact): void {
		if (contact.kind !== "customer") return;
		this.keep([contact, ...this.state.getState().all.filter((each) => each.id !== contact.id)]);
	}

	readonly refresh = coalesce(async (): Promise<void> => {
		const before = new Set(this.state.getState().all);
		const queuedBefore = this.queued();
		const listed: Contact[] = [];
		let cursor: string | undefined;
		do {
			const page = await this.call(contactRoutes.list, {
				query: { kind: "customer", limit: MAX_PAGE_SIZE, cursor },
			});
			listed.push(...page.items);
			cursor = page.nextCursor ?? undefined;
		} while (cursor);
		const addedMeanwhile = this.state.getState().all.filter((contact) => !before.has(contact));
		const byId = new Map([...addedMeanwhile, ...queuedBefore, ...listed].map((each) => [each.id, each]));
		this.keep([...byId.values()]);
	});

	private keep(all: Contact[]): void {
		this.state.setState({ all });
		void saveValue(this.db, "customers", all);
	}
}
