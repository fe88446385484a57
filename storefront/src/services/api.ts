import type { FieldIssue } from "@pos/core/api/issues";
import type { RefusalBody, RefusalCode, RefusalDetails } from "@pos/core/refusal";

const TIMEOUT_MS = 15_000;

export class ShopRefusal extends Error {
	readonly code: RefusalCode;
	readonly details: RefusalDetails;

	constructor({ code, message, details = {} }: RefusalBody) {
		super(message);
		this.code = code;
		this.details = details;
	}

	get issues(): FieldIssue[] {
		return (this.details.issues as FieldIssue[] | undefined) ?? [];
	}
}

/** A GET, or a POST when there is a body. */
export async function callShop<Reply>(path: string, body?: object): Promise<Reply> {
	const response = await fetch(path, {
		signal: AbortSignal.timeout(TIMEOUT_MS),
		...(body && {
			method: "POST",
			headers: { "content-type": "application/json" },
			body: JSON.stringify(body),
		}),
	});
	const reply: unknown = await response.json();
	if (!response.ok) throw new ShopRefusal(reply as RefusalBody);
	return reply as Reply;
}

export const isGone = (error: Error | null): boolean =>
	error instanceof ShopRefusal && ["product_not_listed", "request_not_found"].includes(error.code);
