import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { costaRicanTime } from "../clock";
import { type Authority, dropConnection } from "./authority";
import { cabysEntries, searchCabys } from "./cabys";

const taxpayerQuery = z.object({ identificacion: z.string().regex(/^[1-9][0-9A-Z]{8,11}$/i) });
const exemptionQuery = z.object({ autorizacion: z.string().regex(/^AL-\d{8}-\d\d$/i) });
const cabysQuery = z.union([
	z.object({ codigo: z.string() }),
	z.object({ q: z.string().trim().min(3), top: z.coerce.number().int().positive().default(20) }),
]);

/** An ID or an exemption's serial that ends like this is not in the register. */
const unknownEnding = "404";

function notFound(reply: FastifyReply): FastifyReply {
	return reply.code(404).send({ code: 404, status: "Information no available on this system" });
}

function taxpayerOf(id: string): object {
	const isCompany = id.length === 10;
	return {
		nombre: isCompany
			? `CONSTRUCTORA DE PRACTICA ${id.slice(-4)} SOCIEDAD ANONIMA`
			: `PERSONA DE PRACTICA ${id.slice(-4)}`,
		tipoIdentificacion: isCompany ? "02" : id.length === 9 ? "01" : "03",
		regimen: { codigo: 1, descripcion: "Régimen general" },
		situacion: { moroso: "NO", omiso: "NO", estado: "Inscrito", administracionTributaria: "San José" },
		actividades: [
			{
				estado: "A",
				tipo: "P",
				codigo: "4752.1",
				descripcion: "Venta al por menor de artículos de ferretería",
			},
		],
	};
}

/** The serial's last digit picks the case: 7 has expired, 8 lists its CABYS codes, 9 gives 9 points. */
function exemptionOf(number: string, serial: string, year: number): object {
	const cabys = serial.endsWith("8") ? ["3744001009900", "4294401030100"] : [];
	return {
		numeroDocumento: number,
		identificacion: "3101888888",
		porcentajeExoneracion: serial.endsWith("9") ? 9 : 13,
		fechaEmision: `${year - 1}-01-15T00:00:00`,
		fechaVencimiento: serial.endsWith("7") ? `${year - 1}-06-30T00:00:00` : `${year + 1}-12-31T00:00:00`,
		cabys,
		poseeCabys: cabys.length > 0,
		tipoDocumento: { codigo: "04", descripcion: "Exenciones Dirección General de Hacienda" },
		CodigoInstitucion: "01",
		nombreInstitucion: "Ministerio de Hacienda",
	};
}

/** Hacienda's public services, with made-up answers that depend only on the question and the date. */
export function lookupRoutes(app: FastifyInstance, authority: Authority): void {
	const today = (): string => costaRicanTime(authority.now()).slice(0, 10);

	async function onRequest(_request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply | undefined> {
		if (authority.settings.mode === "offline") return dropConnection(reply);
		if (authority.settings.mode === "timeout") return authority.neverAnswer(reply);
	}

	app.get("/indicadores/tc/dolar", async (_request, reply) => {
		const { mode, usdToCrc } = authority.rates;
		if (mode === "down") return reply.code(503).send({ code: 503, status: "Service Unavailable" });
		const fecha = today();
		return { venta: { fecha, valor: usdToCrc }, compra: { fecha, valor: Math.round(usdToCrc * 99) / 100 } };
	});

	app.get("/fe/ae", { onRequest }, async (request, reply) => {
		const { identificacion } = taxpayerQuery.parse(request.query);
		return identificacion.endsWith(unknownEnding) ? notFound(reply) : taxpayerOf(identificacion);
	});

	app.get("/fe/cabys", { onRequest }, async (request) => {
		const query = cabysQuery.parse(request.query);
		if ("codigo" in query) return cabysEntries.filter(({ codigo }) => codigo === query.codigo);
		const found = searchCabys(query.q);
		const cabys = found.slice(0, query.top);
		return { total: found.length, cantidad: cabys.length, cabys };
	});

	app.get("/fe/ex", { onRequest }, async (request, reply) => {
		const number = exemptionQuery.parse(request.query).autorizacion.toUpperCase();
		const serial = number.slice(3, 11);
		return serial.endsWith(unknownEnding)
			? notFound(reply)
			: exemptionOf(number, serial, Number(today().slice(0, 4)));
	});
}
