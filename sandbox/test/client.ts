import { afterAll, beforeEach } from "vitest";
import { startSandbox } from "../src/sandbox";
import { issuedAt, issuer, openKey } from "./documents";

const json = { "content-type": "application/json" };

export const tag = (xml, name) => new RegExp(`<${name}>([^<]*)<`).exec(xml)?.[1];

/** A sandbox for one test file, with its clock and Hacienda's mode put back before each test. */
export async function sandboxClient() {
	const clock = { now: Date.parse(issuedAt) };
	const sandbox = await startSandbox({ now: () => clock.now });
	const get = async (path) => (await fetch(sandbox.url + path)).json();
	const put = (path, body) =>
		fetch(sandbox.url + path, { method: "PUT", headers: json, body: JSON.stringify(body) });
	const credentials = await get(`/credentials?idNumber=${issuer}`);
	const login = {
		grant_type: "password",
		client_id: "api-stag",
		username: credentials.username,
		password: credentials.password,
	};
	const identity = (form, realm = "rut-stag", action = "token") =>
		fetch(`${sandbox.haciendaUrl}/auth/realms/${realm}/protocol/openid-connect/${action}`, {
			method: "POST",
			body: new URLSearchParams({ ...login, ...form }),
		});
	const reception = async (path, { token, ...init }: RequestInit & { token?: string } = {}) => {
		const bearer = token ?? (await (await identity({})).json()).access_token;
		const headers = { ...json, authorization: `Bearer ${bearer}` };
		return fetch(`${sandbox.haciendaUrl}/recepcion/v1/recepcion${path}`, { headers, ...init });
	};
	const post = (xml, envelope = {}, init = {}) => {
		const body = {
			clave: tag(xml, "Clave"),
			fecha: issuedAt,
			emisor: { tipoIdentificacion: "02", numeroIdentificacion: tag(xml, "NumeroCedulaEmisor") ?? issuer },
			comprobanteXml: Buffer.from(xml).toString("base64"),
			...envelope,
		};
		return reception("", { method: "POST", body: JSON.stringify(body), ...init });
	};
	const verdict = async (key) => {
		const state = await (await reception(`/${key}`)).json();
		const reply = Buffer.from(state["respuesta-xml"] ?? "", "base64").toString();
		return { status: state["ind-estado"], reply, detail: tag(reply, "DetalleMensaje") };
	};
	const submit = async (xml, envelope = {}) =>
		verdict((await post(xml, envelope)).headers.get("location")!.split("/").at(-1));

	beforeEach(async () => {
		clock.now = Date.parse(issuedAt);
		await put("/authority", { mode: "accept", tokenSeconds: 300, verdictDelayMs: 0, warning: false });
	});
	afterAll(sandbox.close);
	return {
		sandbox,
		clock,
		get,
		put,
		credentials,
		key: openKey(credentials),
		identity,
		reception,
		post,
		verdict,
		submit,
	};
}
