import { z } from "zod";
import { route } from "./route";
import { goLiveSchema } from "./tax";

export const backupKinds = ["daily", "manual", "upgrade"] as const;
export type BackupKind = (typeof backupKinds)[number];

export const backupFailures = ["backup_no_room", "backup_folder_unusable", "backup_failed"] as const;

const backupSchema = z.object({
	name: z.string(),
	kind: z.enum(backupKinds),
	takenAt: z.string(),
	bytes: z.number(),
});
export type Backup = z.output<typeof backupSchema>;

const backupStatusSchema = z.object({
	/** Null on PostgreSQL, which is backed up with its own tools. */
	folder: z.string().nullable(),
	/** Newest first. */
	items: z.array(backupSchema),
	running: z.boolean(),
	/** Why the last try failed, until one works. */
	failure: z.enum(backupFailures).nullable(),
	/** When a backup was restored, until the owner confirms the numbering. */
	restoredAt: z.string().nullable(),
});
export type BackupStatus = z.output<typeof backupStatusSchema>;

export const numberingSchema = goLiveSchema.pick({ lastNumbers: true });
export type Numbering = z.output<typeof numberingSchema>;

const backupName = z.object({ name: z.string().max(100) });

export const isLoopbackUrl = (url: string): boolean =>
	/^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/.test(url);

export const operationsRoutes = {
	backups: route({
		method: "GET",
		path: "/backups",
		summary: "The backups on the server, and whether one is being made",
		access: "manage",
		reply: backupStatusSchema,
	}),
	backUp: route({
		method: "POST",
		path: "/backups",
		summary: "Start a backup, unless one is running. The topic `backups` is announced when it ends",
		access: "manage",
		reply: backupStatusSchema,
	}),
	backupLink: route({
		method: "POST",
		path: "/backups/:name/link",
		summary: "A path that downloads the backup with no token, if it is opened within two minutes",
		access: "manage",
		params: backupName,
		reply: z.object({ path: z.string() }),
	}),
	backupFile: route({
		method: "GET",
		path: "/backups/:name/file",
		summary: "A backup, for the holder of a link",
		access: "public",
		params: backupName,
		query: z.object({ until: z.coerce.number<number>().int(), signature: z.string().max(100) }),
		reply: "application/vnd.sqlite3",
	}),
	numbering: route({
		method: "GET",
		path: "/company/numbering",
		summary: "The last number used in each series",
		access: "manage",
		reply: numberingSchema,
	}),
	moveNumbering: route({
		method: "PUT",
		path: "/company/numbering",
		summary: "After a restore: go on from these numbers. A series that is already past its number stays",
		access: "manage",
		body: numberingSchema,
		reply: numberingSchema,
	}),
	addresses: route({
		method: "GET",
		path: "/server/addresses",
		summary: "The addresses at which another device may reach this server, best first",
		access: "manage",
		reply: z.object({ items: z.array(z.string()) }),
	}),
};
