import type { Environment } from "@pos/core/api/company";
import type { Route, RouteInput, RouteReply } from "@pos/core/api/route";
import type { Role } from "@pos/core/permissions";

/** Throws a `Refusal` when the server answers with a code, and anything else when it does not answer. */
export type Call = <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteReply<R>>;

export interface Transport {
	call: Call;
	/** The body of `GET /events`. */
	openEvents: (signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;
}

/** The device's database could not be read or written. */
export class StorageFailure extends Error {}

export type Cancel = () => void;

export interface Clock {
	now: () => number;
	after: (ms: number, run: () => void) => Cancel;
}

/** Who is signed in, and to which shop. */
export interface Till {
	shopId: string;
	env: Environment;
	userId: string;
	role: Role;
}
