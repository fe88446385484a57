import { exemptionInstitutions, exemptionSchema, exemptionTypes } from "@pos/core/api/contacts";
import { idTypes } from "@pos/core/api/fields";
import type { CabysEntry, ExemptionRecord, Rate, Taxpayer } from "@pos/core/api/lookups";
import { r5 } from "@pos/core/money";
import { cleanLine } from "@pos/core/text";
import { taxRates } from "@pos/core/units";
import type { Dispatcher } from "undici";
import { z } from "zod";
import { allowance } from "./allowance";
import { idTypeCodes, OTHER } from "./codes";
import type { Endpoints } from "./endpoints";
import { HaciendaFault } from "./fault";
import { callHacienda, readJson } from "./http";

/** A person is waiting, and can type what is being looked up. */
const TIMEOUT_MS = 5000;

const words = z.string().transform(cleanLine);
const code = z.coerce.string();
const twoDigits = code.transform((value) => value.padStart(2, "0"));
const dayOf = z.string().transform((timestamp) => timestamp.slice(0, 10));

const rateReply = z
	.object({ venta: z.object({ fecha: dayOf.pipe(z.iso.date()), valor: z.coerce.number().positive() }) })
	.transform(({ venta }): Rate => ({ date: venta.fecha, usdToCrc: r5(venta.valor) }));

const taxpayerReply = z
	.object({
		nombre: words,
		tipoIdentificacion: twoDigits,
		actividades: z
			.array(z.object({ estado: z.string().optional(), codigo: code, descripcion: words }))
			.default([]),
	})
	.transform(
		(found): Taxpayer => ({
			name: found.nombre,
			idType: idTypes.find((type) => idTypeCodes[type] === found.tipoIdentificacion) ?? null,
			activities: found.actividades
				.filter((activity) => activity.estado !== "I")
				.map((activity) => ({ code: activity.codigo, description: activity.descripcion })),
		}),
	);

const exemptionReply = z
	.object({
		numeroDocumento: words,
		identificacion: code,
		porcentajeExoneracion: z.coerce.number(),
		fechaEmision: dayOf,
		fechaVencimiento: dayOf.nullish(),
		cabys: z.array(z.string()).nullish(),
		tipoDocumento: z.object({ codigo: twoDigits }),
		CodigoInstitucion: twoDigits,
	})
	.transform(
		(found): ExemptionRecord => ({
			holderIdNumber: found.identificacion,
			exemption: exemptionSchema.parse({
				docType: exemptionTypes.find((type) => type === found.tipoDocumento.codigo) ?? OTHER,
				number: found.numeroDocumento,
				institution: exemptionInstitutions.find((known) => known === found.CodigoInstitucion) ?? OTHER,
				date: found.fechaEmision,
				validUntil: found.fechaVencimiento ?? null,
				points: Math.min(13, found.porcentajeExoneracion),
				cabys: found.cabys ?? [],
			}),
		}),
	);

const cabysList = z.array(
	z.object({ codigo: code, descripcion: words, impuesto: z.unknown() }).transform(
		(found): CabysEntry => ({
			code: found.codigo,
			description: found.descripcion,
			taxRatePct: taxRates.find((rate) => rate === found.impuesto) ?? null,
		}),
	),
);
const cabysSearchReply = z.object({ cabys: cabysList }).transform((found) => found.cabys);

/** Hacienda's look-ups, which need no sign-in. Null means that it knows no such thing; a failure is a `HaciendaFault`. */
export class PublicServices {
	private readonly countCall: () => void;

	constructor(
		readonly endpoints: Endpoints,
		private readonly connections: Dispatcher,
		now: () => number,
	) {
		// Past 10 calls a second Hacienda blocks the address for 10 minutes.
		this.countCall = endpoints.real ? allowance(8, 1000, now) : () => {};
	}

	/** Colones to a dollar, at the selling rate. */
	async rate(): Promise<Rate> {
		const rate = await this.get("/indicadores/tc/dolar", {}, rateReply);
		if (rate === null) throw new HaciendaFault("unreachable", "no rate");
		return rate;
	}

	taxpayer(idNumber: string): Promise<Taxpayer | null> {
		return this.get("/fe/ae", { identificacion: idNumber }, taxpayerReply);
	}

	exemption(number: string): Promise<ExemptionRecord | null> {
		return this.get("/fe/ex", { autorizacion: number }, exemptionReply);
	}

	cabys(query: string, limit: number): Promise<CabysEntry[] | null> {
		return /^\d+$/.test(query)
			? this.get("/fe/cabys", { codigo: query }, cabysList)
			: this.get("/fe/cabys", { q: query, top: String(limit) }, cabysSearchReply);
	}

	private async get<Schema extends z.ZodType>(
		path: string,
		query: Record<string, string>,
		schema: Schema,
	): Promise<z.output<Schema> | null> {
		this.countCall();
		const url = new URL(path, this.endpoints.lookupsUrl);
		url.search = new URLSearchParams(query).toString();
		const answer = await callHacienda(this.connections, url.href, {
			signal: AbortSignal.timeout(TIMEOUT_MS),
		});
		return answer.status === 400 || answer.status === 404 ? null : readJson(answer, schema);
	}
}
