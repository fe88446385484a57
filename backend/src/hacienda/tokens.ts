import { MINUTE_MS } from "@pos/core/time";
import type { Dispatcher } from "undici";
import { z } from "zod";
import type { Endpoints } from "./endpoints";
import { HaciendaFault } from "./fault";
import { type Answer, callHacienda, readJson } from "./http";

export interface Account {
	endpoints: Endpoints;
	username: string;
	password: string;
}

const grantSchema = z.object({
	access_token: z.string(),
	expires_in: z.coerce.number(),
	refresh_token: z.string().optional(),
	refresh_expires_in: z.coerce.number().default(0),
});

interface Token {
	value: string;
	usableUntil: number;
}

const isRefusal = ({ status }: Answer): boolean => status === 400 || status === 401;

/** One account's access token: kept while it lasts, refreshed after that, and asked for by one caller at a time. */
export class Tokens {
	private access: Token | undefined;
	private refresh: Token | undefined;
	private renewal: Promise<string> | undefined;
	private refusedUntil = 0;

	constructor(
		private readonly account: Account,
		private readonly connections: Dispatcher,
		private readonly now: () => number,
		private readonly countCall: () => void,
	) {}

	async get(signal: AbortSignal): Promise<string> {
		if (this.access && this.now() < this.access.usableUntil) return this.access.value;
		this.renewal ??= this.renew(signal).finally(() => {
			this.renewal = undefined;
		});
		return this.renewal;
	}

	/** For a token that Hacienda turned down before its time. */
	discard(value: string): void {
		if (this.access?.value === value) this.access = undefined;
	}

	private async renew(signal: AbortSignal): Promise<string> {
		const askedAt = this.now();
		const grant = readJson((await this.refreshed(signal)) ?? (await this.signedIn(signal)), grantSchema);
		// A tenth of the life is left unused, so that a token does not expire on its way.
		const lasting = (value: string, seconds: number): Token => ({
			value,
			usableUntil: askedAt + seconds * 900,
		});
		this.access = lasting(grant.access_token, grant.expires_in);
		this.refresh = grant.refresh_token ? lasting(grant.refresh_token, grant.refresh_expires_in) : undefined;
		return grant.access_token;
	}

	private async refreshed(signal: AbortSignal): Promise<Answer | null> {
		if (!this.refresh || this.now() >= this.refresh.usableUntil) return null;
		const answer = await this.ask({ grant_type: "refresh_token", refresh_token: this.refresh.value }, signal);
		this.refresh = undefined;
		return isRefusal(answer) ? null : answer;
	}

	private async signedIn(signal: AbortSignal): Promise<Answer> {
		if (this.now() >= this.refusedUntil) {
			const { username, password } = this.account;
			const answer = await this.ask({ grant_type: "password", username, password }, signal);
			if (!isRefusal(answer)) return answer;
			// A queue of documents must not try a wrong password over and over, which could lock the account.
			this.refusedUntil = this.now() + MINUTE_MS;
		}
		throw new HaciendaFault("credentials", "username or password refused");
	}

	private ask(fields: Record<string, string>, signal: AbortSignal): Promise<Answer> {
		this.countCall();
		const { tokenUrl, clientId } = this.account.endpoints;
		return callHacienda(this.connections, tokenUrl, {
			method: "POST",
			headers: { "content-type": "application/x-www-form-urlencoded" },
			body: new URLSearchParams({ client_id: clientId, ...fields }).toString(),
			signal,
		});
	}
}
