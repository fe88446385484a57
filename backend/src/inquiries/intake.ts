import { createHash, randomBytes, randomInt, randomUUID } from "node:crypto";
import {
	type Inquiry,
	type InquiryReceipt,
	type inquiryRoutes,
	linesAsked,
	type RequestFields,
} from "@pos/core/api/inquiries";
import type { CheckedInput } from "@pos/core/api/route";
import { isEmailContact } from "@pos/core/inquiries/links";
import { canSupply, isPublic } from "@pos/core/inquiries/public-product";
import { activeStatuses, isActive } from "@pos/core/inquiries/states";
import { Refusal } from "@pos/core/refusal";
import { foldText } from "@pos/core/text";
import { DAY_MS } from "@pos/core/time";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { markArrived } from "./arrivals";
import { confirmHold } from "./holds";
import {
	findInquiry,
	type InquiryRecord,
	type InquiryRow,
	type ResolvedLine,
	replaceLines,
	resolveLines,
} from "./records";
import { KEPT_MS } from "./transitions";

/** Counts the active requests and those of the last day. A request sends one mail by itself, so this bounds mail too. */
const MAX_REQUESTS_PER_MAILBOX = 30;

/** No vowels and no look-alikes: easy to say at the counter, and never a word. */
const REFERENCE_ALPHABET = "23456789BCDFGHJKMNPQRTXZ";

const newReference = (): string =>
	Array.from({ length: 5 }, () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)]).join("");

/** Most providers deliver `a.na+x@` to `ana@`, so such spellings share one limit. */
function mailboxOf(contact: string): string {
	if (!isEmailContact(contact)) return contact;
	const [local = "", domain] = contact.split("@");
	return `${local.replace(/\+.*|\./g, "")}@${domain}`;
}

type Request = RequestFields & {
	contact?: string | null;
	id?: string;
	token?: string;
	source: Inquiry["source"];
};

/** Two wishes to be told of the same goods are one wish, whatever else was typed. */
function fingerprintOf(request: Request): string {
	const { kind, contact, message } = request;
	const lines = linesAsked(request).map(({ productId, qty }) => `${productId} ${qty}`);
	const words = kind === "notify" ? "" : foldText(message ?? "");
	return createHash("sha256")
		.update(JSON.stringify([kind, contact, lines.sort(), words]))
		.digest("base64url");
}

const allAvailable = (lines: ResolvedLine[]): boolean =>
	lines.every(({ product, qty }) => canSupply(product, qty));

async function record(
	context: Context,
	tx: Tx,
	request: Request,
	lines: ResolvedLine[],
): Promise<InquiryRecord> {
	const { kind, source, language, contact = null, name = null, message = null } = request;
	const reference = newReference();
	const searchable = [reference, name, contact, message, ...lines.map(({ product }) => product.name)];
	const row = await tx.db
		.insertInto("inquiries")
		.values({
			id: request.id ?? randomUUID(),
			token: request.token ?? randomBytes(16).toString("hex"),
			reference,
			kind,
			status: kind === "notify" ? "waiting" : "open",
			source,
			language,
			contact,
			mailbox: contact && mailboxOf(contact),
			name,
			message,
			fingerprint: fingerprintOf(request),
			searchText: foldText(searchable.filter(Boolean).join(" ")),
			mustTell: 0,
			dueAt: tx.now + KEPT_MS,
			createdAt: tx.now,
			updatedAt: tx.now,
			version: 1,
		})
		.returningAll()
		.executeTakeFirstOrThrow();
	const inquiry = { ...row, lines: await replaceLines(tx, row, lines) };
	tx.announce("inquiries");
	return kind === "notify" && allAvailable(lines) ? markArrived(context, tx, inquiry) : inquiry;
}

function recentRequests(tx: Tx, contact: string): Promise<InquiryRow[]> {
	return tx.db
		.selectFrom("inquiries")
		.selectAll()
		.where("mailbox", "=", mailboxOf(contact))
		.where((where) =>
			where.or([where("status", "in", activeStatuses), where("createdAt", ">", tx.now - DAY_MS)]),
		)
		.execute();
}

export async function takeFromCustomer(
	context: Context,
	tx: Tx,
	body: CheckedInput<typeof inquiryRoutes.ask>["body"],
): Promise<InquiryReceipt> {
	const request = { ...body, source: "web" as const };
	const wanted = linesAsked(request);
	const receipt = ({ id, kind }: InquiryRow, token: string | null): InquiryReceipt => ({
		id,
		kind,
		token,
		productId: wanted[0]?.productId ?? null,
	});

	const resent = body.token && (await findInquiry(tx.db, "token", body.token));
	if (resent) return receipt(resent, resent.token);

	const lines = await resolveLines(tx.db, wanted);
	if (!lines.every(({ product }) => isPublic(product)))
		throw new Refusal("product_not_listed", { field: "productId" });

	const recent = await recentRequests(tx, body.contact);
	const fingerprint = fingerprintOf(request);
	const stillStands = ({ status }: InquiryRow): boolean =>
		isActive(status) || (status === "arrived" && body.kind === "notify" && allAvailable(lines));
	const same = recent.find((row) => row.fingerprint === fingerprint && stillStands(row));
	// Knowing someone's address must not be enough to get their link.
	if (same) return receipt(same, null);
	if (recent.length >= MAX_REQUESTS_PER_MAILBOX)
		throw new Refusal("too_many_inquiries", { field: "contact", max: MAX_REQUESTS_PER_MAILBOX });

	const inquiry = await record(context, tx, request, lines);
	return receipt(inquiry, inquiry.token);
}

export async function takeFromStaff(
	context: Context,
	tx: Tx,
	note: CheckedInput<typeof inquiryRoutes.note>["body"],
	handledBy: string,
): Promise<InquiryRecord> {
	const resent = note.id && (await findInquiry(tx.db, "id", note.id));
	if (resent) return resent;
	const inquiry = await record(context, tx, note, await resolveLines(tx.db, linesAsked(note)));
	// The customer is at the counter or on the line, and hears of the hold there.
	return note.kind === "hold" ? confirmHold(context, tx, inquiry, { handledBy, mustTell: 0 }) : inquiry;
}
