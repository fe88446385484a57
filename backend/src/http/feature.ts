import type { Readable } from "node:stream";
import type { User } from "@pos/core/api/access";
import type { CheckedInput, Route, RouteReply } from "@pos/core/api/route";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../context";

export type Call<R extends Route> = CheckedInput<R> & {
	user: R["access"] extends "public" ? undefined : User;
	file: R extends { uploadMb: number } ? Buffer : undefined;
	request: FastifyRequest;
	reply: FastifyReply;
};

export interface FileReply {
	content: Buffer | string | Readable;
	/** Makes the browser save it. */
	filename?: string;
	/** When it is not the one that the route declares. */
	contentType?: string;
}

/** A route that streams takes over the reply and returns nothing. */
type Answer<R extends Route> = R["reply"] extends string ? FileReply | undefined : RouteReply<R>;

export type Handle = <R extends Route>(
	route: R,
	handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
) => void;

/** Adds a feature's routes, jobs and listeners to the server. `app` is for pages that are not part of the API. */
export type Feature = (host: {
	context: Context;
	handle: Handle;
	app: FastifyInstance;
}) => void | Promise<void>;
