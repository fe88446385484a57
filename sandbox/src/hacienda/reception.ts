import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { costaRicanTime, minute, second } from "../clock";
import { type Authority, dropConnection } from "./authority";
import { replyXml } from "./reply";
import { type Submission, submissionSchema } from "./submission";
import { judge } from "./verdict";

const path = "/recepcion/v1/recepcion";

/** Hacienda gives the reason in a header and sends no body. */
function badRequest(reply: FastifyReply, cause: string): FastifyReply {
	return reply.code(400).header("X-Error-Cause", cause).send();
}

export function receptionRoutes(app: FastifyInstance, authority: Authority): void {
	const { settings, counts, now } = authority;

	function realmOf(request: FastifyRequest): string | undefined {
		const token = /^bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
		return authority.liveGrant(token ?? "", "access")?.realm;
	}

	async function gate(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply | undefined> {
		counts[request.method === "POST" ? "posts" : "queries"]++;
		if (settings.mode === "offline") return dropConnection(reply);
		if (!realmOf(request)) return reply.code(401).send({ message: "Unauthorized" });
		if (settings.mode !== "rateLimited") return;
		const reset = Math.ceil((now() + minute) / second);
		return reply
			.code(429)
			.headers({ "X-Ratelimit-Limit": 100, "X-Ratelimit-Remaining": 0, "X-Ratelimit-Reset": reset })
			.send({ message: "Too Many Requests" });
	}

	/** Says whether the document is new. */
	function takeIn(key: string, submission: Submission, realm: string): boolean {
		const known = authority.received.get(key);
		if (known?.realm === realm) {
			known.timesPosted++;
			return false;
		}
		const file = Buffer.from(submission.comprobanteXml, "base64");
		const verdict = judge(file, submission, realm, authority);
		const receivedAt = now();
		const readyAt = receivedAt + settings.verdictDelayMs;
		authority.received.set(key, {
			...verdict,
			key,
			realm,
			receivedAt,
			readyAt,
			timesPosted: 1,
			delivered: false,
		});
		authority.files.set(key, file, file.length + 512);
		return true;
	}

	app.post(path, {
		onRequest: gate,
		errorHandler: (error, _request, reply) => {
			if (!error.statusCode) throw error;
			return badRequest(reply, "El cuerpo de la solicitud no es un JSON valido o es demasiado grande.");
		},
		handler: async (request, reply) => {
			if (settings.mode === "badRequest")
				return badRequest(reply, "La solicitud no cumple con el formato esperado.");
			const { data: submission, error } = submissionSchema.safeParse(request.body);
			if (error)
				return badRequest(reply, `El campo [${error.issues[0]?.path.join(".")}] falta o no es valido.`);
			const { clave, consecutivoReceptor } = submission;
			const key = consecutivoReceptor ? `${clave}-${consecutivoReceptor}` : clave;
			const isNew = takeIn(key, submission, realmOf(request) ?? "");
			if (settings.mode === "timeout") return authority.neverAnswer(reply);
			if (!isNew) return badRequest(reply, `El comprobante [${key}] ya fue recibido anteriormente.`);
			return reply.code(202).header("Location", `http://${request.host}${path}/${key}`).send();
		},
	});

	app.get<{ Params: { key: string } }>(`${path}/:key`, { onRequest: gate }, async (request, reply) => {
		if (settings.mode === "timeout") return authority.neverAnswer(reply);
		const { key } = request.params;
		const document = authority.received.get(key);
		if (!document || document.realm !== realmOf(request))
			return badRequest(reply, `El comprobante [${encodeURIComponent(key)}] no ha sido recibido.`);
		const status = authority.statusOf(document);
		const state = { clave: key, fecha: costaRicanTime(document.receivedAt), "ind-estado": status };
		if (status === "procesando" || status === "error") return state;
		document.delivered = true;
		return { ...state, "respuesta-xml": Buffer.from(replyXml(document)).toString("base64") };
	});
}
