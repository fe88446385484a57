import type { User } from "@pos/core/api/access";
import type { Selectable } from "kysely";
import type { Db } from "../db/database";
import { readAmount } from "../db/stored";
import type { Tables } from "../db/tables/all";

export function toUser(row: Selectable<Tables["users"]>): User {
	return {
		id: row.id,
		email: row.email,
		name: row.name ?? row.email,
		role: row.role,
		maxDiscountPct: row.maxDiscountPct,
		maxRefundAmount: readAmount(row.maxRefundAmount),
		hasSupervisorPin: row.supervisorPinHash !== null,
		active: row.active === 1,
	};
}

export async function findUser(db: Db, by: "id" | "email", value: string): Promise<User | undefined> {
	const row = await db.selectFrom("users").selectAll().where(by, "=", value).executeTakeFirst();
	return row && toUser(row);
}

export async function hasStaff(db: Db): Promise<boolean> {
	return (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) !== undefined;
}
