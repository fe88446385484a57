import type { Answer, AnswerInput } from "@pos/core/api/inquiries";
import { isActive, isAnswerable } from "@pos/core/inquiries/states";
import { Refusal } from "@pos/core/refusal";
import { shopDay } from "@pos/core/time";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { found } from "../http/errors";
import { canSupplyInquiry } from "./arrivals";
import { mailNews, toldByHand } from "./news";
import { findInquiry, type InquiryRecord, resolveLines } from "./records";
import { moveTo } from "./transitions";

/** The inquiry, provided that nobody changed it since the caller saw that version. */
export async function readUnchanged(tx: Tx, id: string, version: number): Promise<InquiryRecord> {
	const inquiry = found(await findInquiry(tx.db, "id", id));
	if (inquiry.version === version) return inquiry;
	throw inquiry.handledBy
		? new Refusal("inquiry_handled", { by: inquiry.handledBy, version: inquiry.version })
		: new Refusal("inquiry_changed", { version: inquiry.version });
}

async function toAnswer(tx: Tx, input: AnswerInput): Promise<Answer> {
	const arrivesOn = input.kind === "arrives" ? input.arrivesOn : null;
	if (arrivesOn && arrivesOn < shopDay(tx.now))
		throw new Refusal("arrival_in_the_past", { field: "arrivesOn" });
	const [offered] = await resolveLines(
		tx.db,
		input.kind === "alternative" ? [{ productId: input.productId, qty: 1 }] : [],
	);
	const alternative = offered ? { productId: offered.product.id, name: offered.product.name } : null;
	return { kind: input.kind, text: input.text ?? null, arrivesOn, alternative };
}

/** An arrival date starts a wait, and only a plain yes or no ends one. */
async function waitsAfter(tx: Tx, inquiry: InquiryRecord, { kind }: Answer): Promise<boolean> {
	if (kind === "inStock" || kind === "notCarried" || inquiry.contact === null) return false;
	return (kind === "arrives" || inquiry.status === "waiting") && !(await canSupplyInquiry(tx.db, inquiry.id));
}

export async function answerInquiry(
	context: Context,
	tx: Tx,
	inquiry: InquiryRecord,
	input: AnswerInput,
	handledBy: string,
): Promise<InquiryRecord> {
	if (!isAnswerable(inquiry.status)) throw new Refusal("inquiry_past_that");
	const answer = await toAnswer(tx, input);
	const answered = await moveTo(
		tx,
		inquiry,
		(await waitsAfter(tx, inquiry, answer)) ? "waiting" : "answered",
		{
			answer: JSON.stringify(answer),
			holdUntil: null,
			mustTell: toldByHand(inquiry),
			handledBy,
		},
	);
	await mailNews(context, tx, answered);
	return answered;
}

/** A customer whose goods were promised is told; an unwanted question is just closed. */
export async function cancelByStaff(
	context: Context,
	tx: Tx,
	inquiry: InquiryRecord,
	handledBy: string,
): Promise<InquiryRecord> {
	if (!isActive(inquiry.status)) throw new Refusal("inquiry_past_that");
	if (inquiry.status !== "held") return moveTo(tx, inquiry, "cancelled", { handledBy });
	const cancelled = await moveTo(tx, inquiry, "cancelled", { handledBy, mustTell: toldByHand(inquiry) });
	await mailNews(context, tx, cancelled);
	return cancelled;
}

export async function cancelByCustomer(tx: Tx, inquiry: InquiryRecord): Promise<InquiryRecord> {
	return isActive(inquiry.status) ? moveTo(tx, inquiry, "cancelled") : inquiry;
}
