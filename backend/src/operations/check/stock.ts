import { sql } from "kysely";
import { readQuantity } from "../../db/stored";
import { MAX_FAULTS, type Subject } from "./subject";

interface Mismatch {
	code: string;
	stated: number;
	summed: number;
}

export async function* stock({ db }: Subject): AsyncGenerator<string> {
	const { rows } = await sql<Mismatch>`
		select * from (
			select "internalCode" as code, stock as stated,
				(select coalesce(sum(qty), 0) from movements where "productId" = products.id) as summed
			from products) as totals
		where stated <> summed limit ${MAX_FAULTS}`.execute(db);
	for (const { code, stated, summed } of rows)
		yield `${code} has ${readQuantity(stated)}, and its movements add up to ${readQuantity(summed)}`;
}

export async function* balances({ db }: Subject): AsyncGenerator<string> {
	const { rows } = await sql<Mismatch & { id: number }>`
		select steps.id, "internalCode" as code, stated, summed from (
			select id, "productId", balance as stated,
				qty + coalesce(lag(balance) over (partition by "productId" order by id), 0) as summed
			from movements) as steps
		join products on products.id = "productId" where stated <> summed limit ${MAX_FAULTS}`.execute(db);
	for (const { id, code, stated, summed } of rows)
		yield `movement ${id} of ${code} leaves ${readQuantity(stated)} and should leave ${readQuantity(summed)}`;
}

export async function* holds({ db }: Subject): AsyncGenerator<string> {
	const { rows } = await sql<Mismatch>`
		select "internalCode" as code, held as stated, coalesce(qty, 0) as summed from products left join (
			select "productId", sum(qty) as qty from "inquiryLines" join inquiries on id = "inquiryId"
			where status = 'held' group by "productId") as promised on "productId" = products.id
		where held <> coalesce(qty, 0) limit ${MAX_FAULTS}`.execute(db);
	for (const { code, stated, summed } of rows)
		yield `${code} has ${readQuantity(stated)} set aside, and its holds add up to ${readQuantity(summed)}`;
}
