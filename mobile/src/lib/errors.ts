import { Refusal, type RefusalCode, wordRefusal } from "@pos/core/refusal";
import { currentLanguage, i18n } from "./i18n";

/** The server gave no answer that could be read. A write may or may not have happened. */
export class ConnectionError extends Error {}

/** A failure on the device whose message is already worded for the user. */
export class DeviceError extends Error {}

export const isRefusal = (error: unknown, code: RefusalCode): error is Refusal =>
	error instanceof Refusal && error.code === code;

/** Any failure in the user's language. */
export function errorMessage(error: unknown): string {
	if (error instanceof Refusal) return wordRefusal(error.code, error.details, currentLanguage());
	if (error instanceof ConnectionError) return i18n.t("errors.noConnection");
	if (error instanceof DeviceError) return error.message;
	return i18n.t("errors.unexpected", { cause: error instanceof Error ? error.message : String(error) });
}
