import { z } from "zod";
import {
	activityCode,
	because,
	blankable,
	byId,
	cabys,
	day,
	email,
	id,
	idFitsType,
	idNumber,
	idType,
	pageOf,
	pageQuery,
	percent,
	phone,
	text,
} from "./fields";
import { route } from "./route";

/** Hacienda's codes. The remaining ones are for notes on old documents only. */
export const exemptionTypes = ["02", "03", "04", "08", "09", "10", "11", "99"] as const;
// biome-ignore format: one row
export const exemptionInstitutions = ["01", "02", "03", "04", "05", "06", "07", "08", "09", "10", "11", "12", "99"] as const;

const lawPart = z.number().int().min(0).max(999_999);

export const exemptionSchema = z
	.object({
		docType: z.enum(exemptionTypes),
		number: text(40, 3),
		institution: z.enum(exemptionInstitutions),
		/** Names the kind of document or the institution whose code is 99. */
		otherDescription: text(100, 5).nullish(),
		article: lawPart.nullish(),
		clause: lawPart.nullish(),
		date: day,
		validUntil: day.nullish(),
		/** A share of the tax: 100 removes all of it. */
		pct: percent.nullish(),
		/** Points of the rate, as Hacienda writes them: 13 removes all of a 13 % tax. */
		points: z.number().min(0).max(13).nullish(),
		/** When not empty, only these CABYS codes are exempt. */
		cabys: z.array(cabys).max(10_000).optional(),
	})
	.refine(
		({ pct, points }) => (pct == null) !== (points == null),
		because("exemption_share_or_points", { field: "pct" }),
	);
export type Exemption = z.output<typeof exemptionSchema>;

export const contactKinds = ["customer", "supplier"] as const;

export const contactSchema = z.object({
	id: z.string(),
	kind: z.enum(contactKinds),
	idType: idType.nullable(),
	idNumber: z.string().nullable(),
	name: z.string(),
	email: z.string().nullable(),
	phone: z.string().nullable(),
	activityCode: z.string().nullable(),
	marketingOptIn: z.boolean(),
	exemption: exemptionSchema.nullable(),
});
export type Contact = z.output<typeof contactSchema>;

const contactChangesSchema = z
	.object({
		idType: idType.nullable(),
		idNumber: blankable(idNumber),
		name: text(100, 3),
		email: blankable(email),
		phone: blankable(phone),
		activityCode: blankable(activityCode),
		marketingOptIn: z.boolean(),
		exemption: exemptionSchema.nullable(),
	})
	.partial();

export const newContactSchema = contactChangesSchema
	.extend({ id: id.optional(), kind: z.enum(contactKinds), name: text(100, 3) })
	.refine(
		(contact) => !contact.idNumber || (contact.idType && idFitsType(contact.idType, contact.idNumber)),
		because("invalid_id_number", { field: "idNumber" }),
	);
export type NewContact = z.output<typeof newContactSchema>;

const contactsChangedSchema = z.object({
	items: z.array(contactSchema),
	/** There was no cursor, or it is from before a restore: drop what was fetched earlier. */
	fromStart: z.boolean(),
	/** Keep it for the next call, also when there is no more. */
	cursor: z.string(),
	more: z.boolean(),
});
export type ContactChanges = z.output<typeof contactsChangedSchema>;

export const contactRoutes = {
	list: route({
		method: "GET",
		path: "/contacts",
		summary: "Customers and suppliers by name. `q` matches name, ID, email or phone",
		access: "attend",
		query: pageQuery.extend({ kind: z.enum(contactKinds).optional(), q: text(100, 0).optional() }),
		reply: pageOf(contactSchema),
	}),
	changes: route({
		method: "GET",
		path: "/contacts/changes",
		summary: "The contacts added or changed since a cursor, oldest change first",
		access: "attend",
		query: pageQuery.pick({ cursor: true }),
		reply: contactsChangedSchema,
	}),
	get: route({
		method: "GET",
		path: "/contacts/:id",
		summary: "One contact",
		access: "attend",
		params: byId,
		reply: contactSchema,
	}),
	create: route({
		method: "POST",
		path: "/contacts",
		summary: "Add a contact. Sending the same `id` again returns the first result",
		access: "attend",
		body: newContactSchema,
		reply: contactSchema,
	}),
	update: route({
		method: "PATCH",
		path: "/contacts/:id",
		summary: "Change a contact",
		access: "attend",
		params: byId,
		body: contactChangesSchema,
		reply: contactSchema,
	}),
};
