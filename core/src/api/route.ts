import type { z } from "zod";
import type { Permission } from "../permissions";

/** One call of the API. The server's checks, the OpenAPI page and the app's client are all made from it. */
export interface Route {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	path: `/${string}`;
	summary: string;
	access: Permission | "public";
	params?: z.ZodType;
	query?: z.ZodType;
	body?: z.ZodType;
	/** The body is a file sent as `application/octet-stream`, of at most this many megabytes. */
	uploadMb?: number;
	/** A JSON schema, or the media type of a file or stream. */
	reply: z.ZodType | string;
}

export const route = <const Definition extends Route>(definition: Definition): Definition => definition;

type Part = "params" | "query" | "body";

/** What a caller passes: only the parts that the route has. */
export type RouteInput<R extends Route> = {
	[P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>;
} & (R extends { uploadMb: number } ? { file: Uint8Array } : unknown);

/** The same parts once the server has checked them. */
export type CheckedInput<R extends Route> = {
	[P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export type RouteReply<R extends Route> = R["reply"] extends z.ZodType ? z.output<R["reply"]> : Uint8Array;

export const fillPath = (path: string, params: unknown = {}): string =>
	path.replace(/:(\w+)/g, (_match, name: string) =>
		encodeURIComponent(String((params as Record<string, unknown>)[name])),
	);
