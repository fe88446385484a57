import type { PrintLogo } from "@pos/core/api/printing";
import { currentCompany } from "../company/company";
import { readLogo } from "../company/logo";
import { type Context, perServer } from "../context";
import type { prepareLogo } from "./prepare-logo";

const logoWorker = new URL("./logo.worker.ts", import.meta.url);

const lastPrepared = perServer((): { fileId?: string; logo?: Promise<PrintLogo | null> } => ({}));

/** Refuses a picture that cannot be printed. */
export const readPicture = (context: Context, bytes: Buffer): Promise<PrintLogo> =>
	context.workers.run<typeof prepareLogo>(logoWorker, bytes);

/** The logo ready for paper. One that cannot be read counts as none, so it never stops a PDF or a print. */
export async function printLogo(context: Context): Promise<PrintLogo | null> {
	const company = await currentCompany(context);
	if (!company?.logoFileId) return null;
	const last = lastPrepared(context);
	if (last.fileId !== company.logoFileId) {
		const file = await readLogo(context.database.read, company);
		if (!file) return null;
		last.fileId = company.logoFileId;
		last.logo = readPicture(context, file.bytes).catch((error: unknown) => {
			context.log.warn({ err: error }, "the logo cannot be read, so papers go without it");
			return null;
		});
	}
	return last.logo ?? null;
}
