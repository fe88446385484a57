import { Refusal } from "@pos/core/refusal";

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/;
const DISK_FAILED = /^(SQLITE_(IOERR|CORRUPT|NOTADB|READONLY|CANTOPEN)|58030)/;
// PostgreSQL's classes 08 and 57P, its other reasons to hang up, and the socket errors beneath them.
// The driver's own have no code.
const UNREACHABLE =
	/^(08|57P|25P03|53300|SQLITE_BUSY|ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)|Connection terminated|not queryable|timeout exceeded/;

/**
 * Names a database failure that the person can act on, or gives null. A commit may land although its connection or
 * its disk sync fails, so only a full disk's refusal says that nothing was saved.
 */
export function describeDatabaseFault(error: Error & { code?: unknown }): Refusal | null {
	const cause = String(error.code ?? error.message);
	if (DISK_FULL.test(cause)) return new Refusal("disk_full");
	if (DISK_FAILED.test(cause)) return new Refusal("disk_failed");
	return UNREACHABLE.test(cause) ? new Refusal("database_unavailable") : null;
}
