import { fillIn, type Language } from "./locales/language";
import { refusals } from "./locales/refusals/all";

export type RefusalCode = keyof typeof refusals;

/** The facts that the words need. `field` names the input that a form shows the message beside. */
export type RefusalDetails = { field?: string } & Record<string, unknown>;

export interface RefusalBody {
	code: RefusalCode;
	message: string;
	details?: RefusalDetails;
}

export const isRefusalCode = (code: unknown): code is RefusalCode =>
	typeof code === "string" && Object.hasOwn(refusals, code);

export const wordRefusal = (
	code: RefusalCode,
	details: RefusalDetails | undefined,
	language: Language,
): string => fillIn(refusals[code][language], details);

/** A request turned down for a cause that a person can act on. */
export class Refusal extends Error {
	readonly code: RefusalCode;
	readonly details: RefusalDetails | undefined;
	readonly status: number;

	constructor(code: RefusalCode, details?: RefusalDetails) {
		super(wordRefusal(code, details, "en"));
		this.code = code;
		this.details = details;
		this.status = refusals[code].status;
	}

	toBody(): RefusalBody {
		return { code: this.code, message: this.message, ...(this.details && { details: this.details }) };
	}
}
