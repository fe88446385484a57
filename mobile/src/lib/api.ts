import { fillPath, type Route, type RouteInput, type RouteReply } from "@pos/core/api/route";
import { isRefusalCode, Refusal, type RefusalBody } from "@pos/core/refusal";
import axios, { type AxiosProgressEvent, type AxiosResponse } from "axios";
import { endSession, useSession } from "@/store/session";
import { serverAddress } from "@/store/settings";
import { ConnectionError } from "./errors";

export { ConnectionError, errorMessage, isRefusal } from "./errors";

const DEFAULT_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 300_000;

export interface ApiOptions {
	timeoutMs?: number;
	signal?: AbortSignal;
	/** How much of an uploaded file has been sent, from 0 to 1. */
	onProgress?: (share: number) => void;
}

/** A route's input, in which a query with no required field can be left out. */
export type ApiInput<R extends Route> =
	RouteInput<R> extends { query: infer Query }
		? object extends Query
			? Omit<RouteInput<R>, "query"> & { query?: Query }
			: RouteInput<R>
		: RouteInput<R>;

/** The input is optional for a route that needs none. */
export type InputAnd<Input, Options> = object extends Input
	? [input?: Input, options?: Options]
	: [input: Input, options?: Options];

export interface AnyInput {
	params?: unknown;
	query?: object;
	body?: unknown;
	file?: Uint8Array;
}

function readJson(data: unknown): unknown {
	try {
		return JSON.parse(typeof data === "string" ? data : new TextDecoder().decode(data as ArrayBuffer));
	} catch (cause) {
		// A proxy's error page or a Wi-Fi sign-in page: the shop's server was not reached.
		throw new ConnectionError("The reply is not from the shop's server", { cause });
	}
}

function failureOf(response: AxiosResponse): Error {
	const body = readJson(response.data) as Partial<RefusalBody> | null;
	if (isRefusalCode(body?.code)) return new Refusal(body.code, body.details);
	if (response.status >= 500) return new ConnectionError(`HTTP ${response.status}`);
	return new Refusal("unreadable_request", { cause: body?.message ?? `HTTP ${response.status}` });
}

/** `api` for generic code, whose caller has checked the input's type. */
export async function send<R extends Route>(
	route: R,
	{ params, query, body, file }: AnyInput = {},
	{ timeoutMs, signal, onProgress }: ApiOptions = {},
): Promise<RouteReply<R>> {
	const token = route.access === "public" ? null : useSession.getState().token;
	const repliesFile = typeof route.reply === "string";
	const response = await axios
		.request({
			method: route.method,
			url: serverAddress() + fillPath(route.path, params),
			params: query,
			// axios sends a view's whole buffer, so the bytes are copied into one of their own.
			data: file ? new Uint8Array(file).buffer : body,
			headers: {
				Authorization: token && `Bearer ${token}`,
				"Content-Type": file ? "application/octet-stream" : body !== undefined && "application/json",
			},
			responseType: repliesFile ? "arraybuffer" : "text",
			timeout: timeoutMs ?? (file || repliesFile ? FILE_TIMEOUT_MS : DEFAULT_TIMEOUT_MS),
			signal,
			onUploadProgress: onProgress && ((event: AxiosProgressEvent) => onProgress(event.progress ?? 0)),
			validateStatus: null,
		})
		.catch((cause: Error) => {
			throw new ConnectionError(cause.message, { cause });
		});
	if (response.status < 300) {
		return (repliesFile ? new Uint8Array(response.data) : readJson(response.data)) as RouteReply<R>;
	}
	// A late reply to an earlier user's call must not sign out the present one.
	if (response.status === 401 && token && token === useSession.getState().token) endSession("expired");
	throw failureOf(response);
}

/** Calls a route. Throws a `Refusal` when the server says no, and a `ConnectionError` when it says nothing. */
export const api = <R extends Route>(
	route: R,
	...[input, options]: InputAnd<ApiInput<R>, ApiOptions>
): Promise<RouteReply<R>> => send(route, input as AnyInput | undefined, options);
