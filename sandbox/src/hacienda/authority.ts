import { randomBytes } from "node:crypto";
import type { Socket } from "node:net";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { type Clock, second } from "../clock";
import { megabyte } from "../loopback";
import { Recent } from "../recent";
import type { Verdict } from "./verdict";

const modeSchema = z.enum(["accept", "reject", "timeout", "offline", "error", "rateLimited", "badRequest"]);
export type AuthorityMode = z.output<typeof modeSchema>;

export const authorityChange = z
	.strictObject({
		mode: modeSchema,
		tokenSeconds: z.int().min(0),
		verdictDelayMs: z.int().min(0),
		warning: z.boolean(),
		expireTokens: z.boolean(),
	})
	.partial();

export type Received = Verdict & {
	/** The document's key; for a receiver message, key-consecutive. */
	key: string;
	realm: string;
	receivedAt: number;
	readyAt: number;
	timesPosted: number;
	/** Its verdict has been given, and can no longer change. */
	delivered: boolean;
};

type Grant = { use: "access" | "refresh"; realm: string; session: string; expiresAt: number };

/** What the stand-in for Hacienda knows, and how it has been told to behave. */
export class Authority {
	readonly settings = {
		mode: "accept" as AuthorityMode,
		tokenSeconds: 300,
		verdictDelayMs: 0,
		warning: false,
	};
	readonly counts = { tokenRequests: 0, posts: 0, queries: 0 };
	readonly rates = { mode: "up" as "up" | "down", usdToCrc: 505.25 };
	readonly received = new Recent<Received>(50_000);
	readonly files = new Recent<Buffer>(64 * megabyte);
	readonly consecutives = new Recent<true>(50_000);
	private readonly grants = new Recent<Grant>(10_000);
	private readonly unanswered = new Set<Socket>();

	constructor(readonly now: Clock) {}

	change({ expireTokens, ...settings }: z.output<typeof authorityChange>): void {
		Object.assign(this.settings, settings);
		if (expireTokens) for (const grant of this.grants.newestFirst()) grant.expiresAt = 0;
		if (this.settings.mode !== "timeout") for (const socket of this.unanswered) socket.destroy();
	}

	grant(grant: Omit<Grant, "expiresAt">, seconds: number): string {
		const token = randomBytes(32).toString("base64url");
		this.grants.set(token, { ...grant, expiresAt: this.now() + seconds * second });
		return token;
	}

	liveGrant(token: string, use: Grant["use"]): Grant | undefined {
		const grant = this.grants.get(token);
		return grant?.use === use && grant.expiresAt > this.now() ? grant : undefined;
	}

	endSession(session: string): void {
		for (const grant of this.grants.newestFirst()) if (grant.session === session) grant.expiresAt = 0;
	}

	statusOf(document: Received): "procesando" | "error" | "aceptado" | "rechazado" {
		if (this.settings.mode === "error" && !document.delivered) return "error";
		if (!document.delivered && this.now() < document.readyAt) return "procesando";
		return document.accepted ? "aceptado" : "rechazado";
	}

	/** Leaves the caller waiting until it gives up or the mode changes. */
	neverAnswer(reply: FastifyReply): FastifyReply {
		const { socket } = reply.request.raw;
		this.unanswered.add(socket);
		socket.once("close", () => this.unanswered.delete(socket));
		return reply.hijack();
	}
}

export function dropConnection(reply: FastifyReply): FastifyReply {
	reply.request.raw.socket.destroy();
	return reply.hijack();
}
