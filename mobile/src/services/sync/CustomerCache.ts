import { type Contact, contactRoutes } from "@pos/core/api/contacts";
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

const byName = (a: Contact, b: Contact): number => (searchTextOf(a) < searchTextOf(b) ? -1 : 1);

/** The shop's customers, kept on the device so that an invoice can be made with no connection. */
export class CustomerCache {
	readonly state = createStore<{ all: Contact[] }>(() => ({ all: [] }));
	private readonly db: LocalDatabase;
	private readonly call: Call;
	private readonly queued: () => Contact[];
	/** As the server last listed them, and where its list ended. */
	private listed = new Map<string, Contact>();
	private cursor: string | undefined;
	/** Saved on this device since then. */
	private added: Contact[] = [];

	/** `queued` gives the customers that the server does not have yet. */
	constructor(db: LocalDatabase, call: Call, queued: () => Contact[]) {
		this.db = db;
		this.call = call;
		this.queued = queued;
	}

	async load(): Promise<void> {
		const { items = [], cursor } = (await readValue(this.db, "listedCustomers")) ?? {};
		this.listed = new Map(items.map((contact) => [contact.id, contact]));
		this.cursor = cursor;
		this.added = (await readValue(this.db, "customers")) ?? [];
		this.publish();
	}

	/** Puts a new or changed customer at hand before the server lists them. */
	add(contact: Contact): void {
		if (contact.kind !== "customer") return;
		this.keepAdded([contact, ...this.added.filter((each) => each.id !== contact.id)]);
		this.publish();
	}

	/** Fetches what changed since the last time. */
	readonly refresh = coalesce(async (): Promise<void> => {
		const queued = new Set(this.queued().map(({ id }) => id));
		// By the end of this run the server has listed these, or it has refused them.
		const settled = new Set(this.added.filter(({ id }) => !queued.has(id)));
		const listed = new Map(this.listed);
		let { cursor } = this;
		for (let more = true; more; ) {
			const page = await this.call(contactRoutes.changes, { query: { cursor } });
			if (page.fromStart) listed.clear();
			for (const contact of page.items) if (contact.kind === "customer") listed.set(contact.id, contact);
			({ cursor, more } = page);
		}
		if (cursor === this.cursor && settled.size === 0) return;
		const items = [...listed.values()].sort(byName);
		this.listed = new Map(items.map((contact) => [contact.id, contact]));
		this.cursor = cursor;
		void saveValue(this.db, "listedCustomers", { items, cursor });
		if (settled.size > 0) this.keepAdded(this.added.filter((contact) => !settled.has(contact)));
		this.publish();
	});

	private keepAdded(added: Contact[]): void {
		this.added = added;
		void saveValue(this.db, "customers", added);
	}

	private publish(): void {
		const added = new Set(this.added.map(({ id }) => id));
		const others = [...this.listed.values()].filter(({ id }) => !added.has(id));
		this.state.setState({ all: [...this.added, ...others] });
	}
}
