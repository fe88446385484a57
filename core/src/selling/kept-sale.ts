import { Refusal, wordRefusal } from "../refusal";

/** Tells a till that its paid sale now waits for the owner, and why. */
export const keptForOwner = ({ code, details }: Refusal): Refusal =>
	new Refusal("sale_kept_for_owner", {
		cause: code,
		causeEs: wordRefusal(code, details, "es"),
		causeEn: wordRefusal(code, details, "en"),
	});
