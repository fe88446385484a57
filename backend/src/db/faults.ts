import { Refusal } from "@pos/core/refusal";

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|53100)$/;
// PostgreSQL's classes 08 and 57P, and the socket errors beneath them. The driver's own have no code.
const UNREACHABLE =
	/^(08|57P|SQLITE_BUSY|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)|Connection terminated|not queryable|timeout exceeded/;

/** Names a database failure that the person can act on, or gives null. */
export function describeDatabaseFault(error: Error & { code?: unknown }): Refusal | null {
	const cause = String(error.code ?? error.message);
	if (DISK_FULL.test(cause)) return new Refusal("disk_full");
	return UNREACHABLE.test(cause) ? new Refusal("database_unavailable") : null;
}
