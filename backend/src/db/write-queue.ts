import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import type { Clock } from "../config";
import type { Db, Engine, Signal } from "./engine";

export interface Tx {
	db: Db;
	now: number;
	/** Tells listeners here, in other processes and on devices, once the transaction has committed. */
	announce(...signals: Signal[]): void;
}

interface Write {
	work(tx: Tx): Promise<unknown>;
	resolve(result: unknown): void;
	reject(error: unknown): void;
}

/** A batch stops taking in writes after this long, so that replies and reads keep flowing. */
const BATCH_MS = 10;

const run = (db: Db, sql: string): Promise<unknown> => db.executeQuery(CompiledQuery.raw(sql));

/**
 * Runs writes one after another. Those that wait together share one commit, and so one disk sync, each
 * under its own savepoint. No write is answered before its commit is on disk.
 */
export class WriteQueue {
	private readonly waiting: Write[] = [];
	private draining: Promise<void> | undefined;

	constructor(
		private readonly engine: Engine,
		private readonly clock: Clock,
		private readonly afterCommit: (signals: Signal[]) => Promise<void>,
	) {}

	add<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
		return new Promise<Result>((resolve, reject) => {
			this.waiting.push({ work, resolve, reject });
			this.draining ??= this.drain();
		});
	}

	async idle(): Promise<void> {
		await this.draining;
	}

	private async drain(): Promise<void> {
		while (this.waiting.length > 0) {
			await nextTurn();
			const batch = this.waiting.splice(0, 1);
			try {
				await this.engine.writer.connection().execute((db) => this.commit(db, batch));
			} catch (error) {
				for (const write of batch) write.reject(error);
			}
		}
		this.draining = undefined;
	}

	private async commit(db: Db, batch: Write[]): Promise<void> {
		const signals = new Set<Signal>();
		const answers: (() => void)[] = [];
		try {
			await run(db, this.engine.beginSql);
			const startedAt = performance.now();
			const shared = this.waiting.length > 0;
			for (const write of batch) {
				answers.push(await this.attempt(db, write, signals, shared));
				if (shared && performance.now() - startedAt < BATCH_MS) batch.push(...this.waiting.splice(0, 1));
			}
			if (signals.size > 0) await this.engine.publish(db, [...signals]);
			await run(db, "commit");
		} catch (error) {
			// The database may have rolled back by itself, as on a full disk; the first error is the cause.
			await run(db, "rollback").catch(() => {});
			throw error;
		}
		// Callers hear back once this process's listeners have caught up, so they can read what they wrote.
		void this.afterCommit([...signals]).then(() => {
			for (const answer of answers) answer();
		});
	}

	private async attempt(db: Db, write: Write, signals: Set<Signal>, shared: boolean): Promise<() => void> {
		const announced: Signal[] = [];
		if (shared) await run(db, "savepoint write");
		try {
			const result = await write.work({
				db,
				now: this.clock.now(),
				announce: (...more) => announced.push(...more),
			});
			if (shared) await run(db, "release savepoint write");
			for (const signal of announced) signals.add(signal);
			return () => write.resolve(result);
		} catch (error) {
			if (!shared) throw error;
			await run(db, "rollback to savepoint write").catch(() => Promise.reject(error));
			await run(db, "release savepoint write");
			return () => write.reject(error);
		}
	}
}
