import { z } from "zod";
import { taxRates } from "../units";
import { exemptionSchema } from "./contacts";
import { idNumber, idType, pageOf, pageQuery, text } from "./fields";
import { route } from "./route";

export const rateSchema = z.object({
	date: z.string(),
	usdToCrc: z.number(),
	/** The service is down and this is the last cached rate. */
	stale: z.boolean().optional(),
});
export type Rate = z.output<typeof rateSchema>;

const taxpayerSchema = z.object({
	name: z.string(),
	idType: idType.nullable(),
	activities: z.array(z.object({ code: z.string(), description: z.string() })),
});
export type Taxpayer = z.output<typeof taxpayerSchema>;

const cabysEntrySchema = z.object({
	code: z.string(),
	description: z.string(),
	taxRatePct: z.literal(taxRates).nullable(),
});
export type CabysEntry = z.output<typeof cabysEntrySchema>;

export const lookupRoutes = {
	rate: route({
		method: "GET",
		path: "/rates/usd-crc",
		summary: "The day's selling rate, or the last cached one",
		access: "attend",
		reply: rateSchema,
	}),
	taxpayer: route({
		method: "GET",
		path: "/lookups/taxpayers/:idNumber",
		summary: "A taxpayer's name and activities, from Hacienda",
		access: "attend",
		params: z.object({ idNumber }),
		reply: taxpayerSchema,
	}),
	exemption: route({
		method: "GET",
		path: "/lookups/exemptions",
		summary: "An exemption by its number, from Hacienda",
		access: "attend",
		query: z.object({ number: text(40, 3) }),
		reply: z.object({ holderIdNumber: z.string(), exemption: exemptionSchema }),
	}),
	cabys: route({
		method: "GET",
		path: "/lookups/cabys",
		summary: "CABYS codes by words or by code",
		access: "attend",
		query: pageQuery.pick({ limit: true }).extend({ q: text(100, 3) }),
		reply: pageOf(cabysEntrySchema),
	}),
};
