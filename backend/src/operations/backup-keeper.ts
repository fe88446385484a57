import { type BackupKind, type BackupStatus, backupFailures } from "@pos/core/api/operations";
import { Refusal } from "@pos/core/refusal";
import { MINUTE_MS, shopDay } from "@pos/core/time";
import type { Context } from "../context";
import { addBackup, listBackups } from "./backup-folder";
import type { copyDatabase } from "./copy-database";
import { restoredAtSetting } from "./numbering";

const WORKER = new URL("./backup.worker.ts", import.meta.url);
/** Not a fixed hour: a counter's computer is often off at night. */
const LOOK_EVERY_MS = 10 * MINUTE_MS;

/** A running server's backups: one a day and one on request, never two at once. */
export class BackupKeeper {
	private running: Promise<void> | undefined;
	private failure: BackupStatus["failure"] = null;
	private readonly stop = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));

	constructor(private readonly context: Context) {
		if (context.config.databaseUrl) return;
		const timer = setInterval(() => this.startDailyIfDue(), LOOK_EVERY_MS);
		context.onClose(() => {
			clearInterval(timer);
			Atomics.store(this.stop, 0, 1);
			return this.running;
		});
	}

	async status(): Promise<BackupStatus> {
		const { config, database } = this.context;
		const folder = config.databaseUrl ? null : config.backupDir;
		return {
			folder,
			running: this.running !== undefined,
			failure: this.failure,
			items: folder ? await listBackups(folder) : [],
			restoredAt: await restoredAtSetting.read(database.read),
		};
	}

	start(kind: BackupKind): void {
		if (this.context.config.databaseUrl) throw new Refusal("backups_need_sqlite");
		this.running ??= this.run(kind);
	}

	private async startDailyIfDue(): Promise<void> {
		const today = shopDay(this.context.clock.now());
		const backups = await listBackups(this.context.config.backupDir);
		if (!backups.some(({ kind, takenAt }) => kind === "daily" && shopDay(takenAt) === today))
			this.start("daily");
	}

	private async run(kind: BackupKind): Promise<void> {
		const { config, workers, database, log } = this.context;
		try {
			await addBackup(config, kind, (order) =>
				workers.run<typeof copyDatabase>(WORKER, { ...order, stop: this.stop }),
			);
			this.failure = null;
		} catch (error) {
			if (Atomics.load(this.stop, 0)) return;
			log.error({ err: error }, "a backup failed");
			this.failure = backupFailures.find((code) => code === (error as Refusal).code) ?? "backup_failed";
		}
		this.running = undefined;
		await database
			.write(async (tx) => tx.announce("backups"))
			.catch((error: unknown) => log.warn({ err: error }, "could not announce a backup"));
	}
}
