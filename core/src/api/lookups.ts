import { z } from "zod";
import { taxRates } from "../units";
import { exemptionSchema } from "./contacts";
import { idNumber, idType, pageOf, pageQuery, text } from "./fields";
import { route } from "./route";

const rateSchema = z.object({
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

const exemptionRecordSchema = z.object({ holderIdNumber: z.string(), exemption: exemptionSchema });
export type ExemptionRecord = z.output<typeof exemptionRecordSchema>;

const cabysEntrySchema = z.object({
	code: z.string(),
	description: z.string(),
	taxRatePct: z.literal(taxRates).nullable(),
});
export type CabysEntry = z.output<typeof cabysEntrySchema>;

const cabysCatalogueSchema = z.object({
	/** 0 until the owner loads a file. */
	count: z.number(),
	loadedAt: z.string().nullable(),
});
export type CabysCatalogueState = z.output<typeof cabysCatalogueSchema>;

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
		reply: exemptionRecordSchema,
	}),
	cabys: route({
		method: "GET",
		path: "/lookups/cabys",
		summary: "CABYS codes by words or by code",
		access: "attend",
		query: pageQuery.pick({ limit: true }).extend({ q: text(100, 3) }),
		reply: pageOf(cabysEntrySchema),
	}),
	cabysCatalogue: route({
		method: "GET",
		path: "/lookups/cabys/catalogue",
		summary: "How many CABYS codes were loaded from a file, and when",
		access: "manage",
		reply: cabysCatalogueSchema,
	}),
	loadCabysCatalogue: route({
		method: "PUT",
		path: "/lookups/cabys/catalogue",
		summary:
			"Replace the CABYS catalogue with a CSV or XLSX file. Searches then need no connection to Hacienda",
		access: "manage",
		uploadMb: 30,
		reply: cabysCatalogueSchema,
	}),
};
