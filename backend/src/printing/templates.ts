import { MAX_TEMPLATES, type PrintTemplate } from "@pos/core/api/printing";
import { Refusal } from "@pos/core/refusal";
import type { Db, Tx } from "../db/database";
import { storeFlag } from "../db/stored";

export async function listTemplates(db: Db): Promise<PrintTemplate[]> {
	const rows = await db
		.selectFrom("printTemplates")
		.select(["id", "name", "paper", "header", "footer", "showLogo", "isDefault"])
		.orderBy("position")
		.execute();
	return rows.map((row) => ({ ...row, showLogo: row.showLogo === 1, isDefault: row.isDefault === 1 }));
}

export async function saveTemplate(tx: Tx, template: PrintTemplate): Promise<PrintTemplate> {
	const { db } = tx;
	const templates = await listTemplates(db);
	const before = templates.find(({ id }) => id === template.id);
	if (!before && templates.length >= MAX_TEMPLATES)
		throw new Refusal("too_many_templates", { max: MAX_TEMPLATES });
	if (before?.isDefault && !template.isDefault)
		throw new Refusal("default_template_needed", { field: "isDefault" });
	if (template.isDefault) await db.updateTable("printTemplates").set({ isDefault: 0 }).execute();
	const row = {
		...template,
		showLogo: storeFlag(template.showLogo),
		isDefault: storeFlag(template.isDefault),
	};
	await db
		.insertInto("printTemplates")
		.values(row)
		.onConflict((conflict) => conflict.column("id").doUpdateSet(row))
		.execute();
	tx.announce("templates");
	return template;
}

export async function removeTemplate(tx: Tx, id: string): Promise<void> {
	const { db } = tx;
	const template = (await listTemplates(db)).find((candidate) => candidate.id === id);
	if (template?.isDefault) throw new Refusal("default_template_needed");
	await db.deleteFrom("printTemplates").where("id", "=", id).execute();
	tx.announce("templates");
}
