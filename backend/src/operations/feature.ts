import { operationsRoutes } from "@pos/core/api/operations";
import type { Feature } from "../http/feature";
import { reachableAddresses } from "./addresses";
import { linkToBackup, openLinkedBackup } from "./backup-download";
import { BackupKeeper } from "./backup-keeper";
import { confirmNumbering, readNumbering } from "./numbering";

export const operations: Feature = ({ context, handle }) => {
	const { database } = context;
	const backups = new BackupKeeper(context);

	handle(operationsRoutes.backups, () => backups.status());
	handle(operationsRoutes.backUp, () => {
		backups.start("manual");
		return backups.status();
	});
	handle(operationsRoutes.backupLink, async ({ params }) => ({
		path: await linkToBackup(context, params.name),
	}));
	handle(operationsRoutes.backupFile, async ({ params, query, reply }) => {
		const { bytes, content } = await openLinkedBackup(context, params.name, query);
		reply.header("content-length", bytes).header("cache-control", "no-store");
		return { content, filename: params.name };
	});

	handle(operationsRoutes.numbering, () => readNumbering(database.read));
	handle(operationsRoutes.moveNumbering, ({ body }) => database.write((tx) => confirmNumbering(tx, body)));
	handle(operationsRoutes.addresses, () => ({ items: reachableAddresses(context) }));
};
