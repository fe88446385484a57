import { expect, test, vi } from "vitest";
import { startSandbox } from "../src/sandbox";
import { sandboxClient, tag } from "./client";
import { issuer, openKey, sale, signed } from "./documents";

const { sandbox, clock, get, put, credentials, key, identity, reception, post, verdict, submit } =
	await sandboxClient();
const outcome = async (request) => [(await request).status, (await (await request).json()).error];
const cause = (response) => `${response.status} ${response.headers.get("x-error-cause")}`;
const lookUp = (path) => fetch(sandbox.haciendaUrl + path);
const lookedUp = async (path) => (await lookUp(path)).json();

test("a practice key names its holder, comes with its CA, and takes a PIN, cipher and expiry", async () => {
	const [holder, authority] = key.certificates;
	expect(holder.subject.getField({ name: "serialNumber" }).value).toBe("CPJ-3-101-999999");
	expect(authority.verify(holder)).toBe(true);
	expect(credentials.p12Pin).toMatch(/^\d{4}$/);

	const special = await get("/credentials?idNumber=102340567&pin=a-longer-pin&cipher=aes&expiresInDays=10");
	const [person] = openKey(special).certificates;
	expect(person.subject.getField({ name: "serialNumber" }).value).toBe("CPF-01-0234-0567");
	expect(person.validity.notAfter.getTime()).toBe(clock.now + 10 * 86_400_000);
	expect(() => openKey({ ...special, p12Pin: "1234" })).toThrow();
	expect((await get("/credentials?idNumber=12")).message).toContain("idNumber");
});

test("a user and password outlive a restart", async () => {
	const restarted = await startSandbox();
	const { username, password } = await (
		await fetch(`${restarted.url}/credentials?idNumber=${issuer}`)
	).json();
	await restarted.close();
	expect((await identity({ username, password })).status).toBe(200);
});

test("tokens are refused, expire, refresh and end as Keycloak's do", async () => {
	expect(await outcome(identity({ password: "wrong" }))).toEqual([401, "invalid_grant"]);
	expect(await outcome(identity({}, "rut"))).toEqual([400, "unauthorized_client"]);
	expect(await outcome(identity({ grant_type: "implicit" }))).toEqual([400, "unsupported_grant_type"]);

	await put("/authority", { tokenSeconds: 60 });
	const { access_token, refresh_token, expires_in } = await (await identity({})).json();
	const statusWith = async (token) => (await reception("/1", { token })).status;
	const refresh = () => identity({ grant_type: "refresh_token", refresh_token });
	expect([expires_in, await statusWith(access_token), await statusWith(refresh_token)]).toEqual([
		60, 400, 401,
	]);
	clock.now += 60_000;
	expect(await statusWith(access_token)).toBe(401);
	const renewed = (await (await refresh()).json()).access_token;
	expect(await statusWith(renewed)).toBe(400);
	expect((await identity({ refresh_token }, "rut-stag", "logout")).status).toBe(204);
	expect(await outcome(refresh())).toEqual([400, "invalid_grant"]);

	const fresh = (await (await identity({})).json()).access_token;
	await put("/authority", { expireTokens: true });
	expect(await statusWith(fresh)).toBe(401);
});

test("reception answers 202, and 400 with a cause for unknown keys, duplicates and bad posts", async () => {
	const xml = signed(sale(), key);
	const clave = tag(xml, "Clave");
	const before = await get("/authority");
	expect(cause(await reception(`/${clave}`))).toMatch(/^400 .*no ha sido recibido\.$/);
	expect(cause(await post(xml, { emisor: undefined }))).toMatch(/^400 .*emisor/);
	expect(cause(await post(xml, {}, { body: "{" }))).toMatch(/^400 .*JSON/);
	const first = await post(xml);
	expect([first.status, await first.text()]).toEqual([202, ""]);
	expect(first.headers.get("location")).toBe(`${sandbox.haciendaUrl}/recepcion/v1/recepcion/${clave}`);
	expect(cause(await post(xml))).toMatch(/^400 .*ya fue recibido anteriormente/);

	expect((await get("/documents")).items[0]).toMatchObject({
		key: clave,
		type: "FacturaElectronica",
		status: "aceptado",
		timesPosted: 2,
	});
	expect(await (await fetch(`${sandbox.url}/documents/${clave}`)).text()).toBe(xml);
	expect(await get("/authority")).toMatchObject({ posts: before.posts + 4, queries: before.queries + 1 });
});

test("production and practice keep their numbers apart", async () => {
	const practice = sale();
	await post(signed(practice, key));
	const token = (await (await identity({ client_id: "api-prod" }, "rut")).json()).access_token;
	expect((await reception(`/${tag(practice, "Clave")}`, { token })).status).toBe(400);
	await post(signed(sale("01", tag(practice, "NumeroConsecutivo")), key), {}, { token });
	expect((await get("/documents")).items[0]).toMatchObject({ realm: "rut", status: "aceptado" });
});

test("a verdict can be delayed, held in error, given a warning or forced to a rejection", async () => {
	const xml = signed(sale(), key);
	await put("/authority", { verdictDelayMs: 5000, warning: true });
	expect(await submit(xml)).toMatchObject({ status: "procesando", reply: "" });
	clock.now += 5000;
	await put("/authority", { mode: "error", verdictDelayMs: 0 });
	expect(await verdict(tag(xml, "Clave"))).toMatchObject({ status: "error", reply: "" });
	await put("/authority", { mode: "reject" });
	expect(await verdict(tag(xml, "Clave"))).toMatchObject({
		status: "aceptado",
		detail: expect.stringContaining("-37, "),
	});
	expect((await submit(signed(sale(), key))).status).toBe("rechazado");
});

test("timeout takes the document in and never answers", async () => {
	const xml = signed(sale(), key);
	await put("/authority", { mode: "timeout" });
	const waiting = post(xml).then(
		() => "answered",
		() => "dropped",
	);
	await vi.waitFor(async () => expect((await get("/documents")).items[0].key).toBe(tag(xml, "Clave")), 4000);
	await put("/authority", { mode: "accept" });
	expect(await waiting).toBe("dropped");
	expect((await verdict(tag(xml, "Clave"))).status).toBe("aceptado");
});

test("offline, rateLimited and badRequest take nothing in", async () => {
	const xml = signed(sale(), key);
	const token = (await (await identity({})).json()).access_token;
	await put("/authority", { mode: "offline" });
	await expect(identity({})).rejects.toThrow();
	await expect(post(xml, {}, { token })).rejects.toThrow();
	await expect(lookUp("/fe/cabys?q=cemento")).rejects.toThrow();
	expect((await lookUp("/indicadores/tc/dolar")).status).toBe(200);

	await put("/authority", { mode: "rateLimited" });
	const limited = await post(xml);
	expect([limited.status, limited.headers.get("x-ratelimit-remaining")]).toEqual([429, "0"]);
	await put("/authority", { mode: "badRequest" });
	expect(cause(await post(xml))).toMatch(/^400 .*formato/);
	expect((await put("/authority", { mode: "asleep" })).status).toBe(400);
	await put("/authority", { mode: "accept" });
	expect((await post(xml)).status).toBe(202);
});

test("look-ups give the rate, taxpayers, CABYS codes and exemptions", async () => {
	await put("/rates", { mode: "up", usdToCrc: 512.34 });
	expect((await lookedUp("/indicadores/tc/dolar")).venta).toEqual({ fecha: "2027-01-06", valor: 512.34 });
	await put("/rates", { mode: "down" });
	expect((await lookUp("/indicadores/tc/dolar")).status).toBe(503);

	expect(await lookedUp("/fe/ae?identificacion=102340567")).toMatchObject({
		tipoIdentificacion: "01",
		actividades: [{ codigo: "4752.1" }],
	});
	expect(await lookedUp("/fe/cabys?q=EPOXICA pintura")).toMatchObject({
		total: 1,
		cabys: [{ codigo: "3511003001300", impuesto: 13 }],
	});
	expect(await lookedUp("/fe/cabys?q=tornillo&top=1")).toMatchObject({ total: 2, cantidad: 1 });
	expect(await lookedUp("/fe/cabys?codigo=3229900009900")).toMatchObject([{ impuesto: 0 }]);
	expect(await lookedUp("/fe/cabys?codigo=0000000000000")).toEqual([]);
	expect(await lookedUp("/fe/ex?autorizacion=AL-00000009-26")).toMatchObject({
		porcentajeExoneracion: 9,
		poseeCabys: false,
	});
	expect(await lookedUp("/fe/ex?autorizacion=AL-00000008-26")).toMatchObject({
		porcentajeExoneracion: 13,
		poseeCabys: true,
	});
	expect((await lookedUp("/fe/ex?autorizacion=AL-00000007-26")).fechaVencimiento).toBe("2026-06-30T00:00:00");

	const refused = [
		"ae?identificacion=102340404",
		"ae?identificacion=0102340567",
		"ex?autorizacion=AL-00000404-26",
		"cabys?q=to",
	];
	expect(await Promise.all(refused.map(async (path) => (await lookUp(`/fe/${path}`)).status))).toEqual([
		404, 400, 404, 400,
	]);
});
