import { templateRoutes } from "@pos/core/api/printing";
import type { Feature } from "../http/feature";
import { printLogo } from "./print-logo";
import { serveReceiptLinks } from "./receipt-link";
import { listTemplates, removeTemplate, saveTemplate } from "./templates";

export const printing: Feature = ({ context, handle }) => {
	const { database } = context;

	handle(templateRoutes.list, async () => ({ items: await listTemplates(database.read), nextCursor: null }));
	handle(templateRoutes.save, ({ params, body }) =>
		database.write((tx) => saveTemplate(tx, { ...params, ...body })),
	);
	handle(templateRoutes.remove, async ({ params }) => {
		await database.write((tx) => removeTemplate(tx, params.id));
		return { ok: true } as const;
	});
	handle(templateRoutes.logo, async () => ({ logo: await printLogo(context) }));
	serveReceiptLinks(context, handle);
};
