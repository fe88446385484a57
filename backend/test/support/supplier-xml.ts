import { readFileSync } from "node:fs";

export const supplierFile = (name: string) =>
	readFileSync(new URL(`../fixtures/supplier-xml/${name}`, import.meta.url));

/** A sample as another invoice: `number` goes into its key, and `edit` changes its text. */
export function supplierXml({
	from = "plain.xml",
	number = 1,
	issuedAt = undefined,
	edit = (xml) => xml,
} = {}) {
	const xml = supplierFile(from)
		.toString()
		.replace(/(Clave>\d{31})\d{10}/, `$1${String(number).padStart(10, "0")}`)
		.replace(/(?<=FechaEmision>)[^<\s]+/, (written) =>
			issuedAt ? new Date(issuedAt).toISOString() : written,
		);
	return Buffer.from(edit(xml));
}
