import { HOUR_MS } from "@pos/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { valuesOf, withPartReplaced } from "./bad-input/generate";
import { furnish } from "./bad-input/known";
import { probedShop, SCALE, SEED } from "./bad-input/probe";
import { oddTexts, wrongJson } from "./bad-input/values";
import { exampleCompany } from "./support/shop";

const encode = (value) => encodeURIComponent(Buffer.from(String(value)).toString());
const pathOf = (route, params) => route.path.replace(/:(\w+)/g, (_all, name) => encode(params[name]));
const queryOf = (query = {}) =>
	Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encode(value)}`));

const keysIn = (value = {}) => Object.values(value).filter((part) => part != null).length;

const wrongWords = [
	...oddTexts.map(encode),
	"%",
	"%c0%af",
	"NaN",
	"Infinity",
	"1e999",
	"-1",
	"a".repeat(3000),
];
const mediaTypes = [
	"text/plain",
	"application/xml",
	"multipart/form-data",
	"application/json; charset=utf-16",
	";",
];

/** Ways to spoil a request that was within its schemas. */
function spoilers(route) {
	const word = fc.constantFrom(...wrongWords);
	const queryField = fc.constantFrom(...Object.keys(route.query?.shape ?? { limit: 1 }));
	const wrongPart = fc.tuple(fc.nat(), fc.constantFrom(...wrongJson)).map(([place, json]) => (request) => ({
		body: withPartReplaced(request.value ?? {}, place, json),
	}));
	const ofBody = [
		fc.nat(200).map((length) => (request) => ({ body: (request.body ?? "{").slice(0, length) })),
		fc.constantFrom(...mediaTypes).map((type) => (request) => ({ type, body: request.body ?? "a" })),
		...Array(route.body ? 6 : 1).fill(wrongPart),
	];
	return fc.oneof(
		fc.tuple(queryField, word).map(([name, text]) => () => ({ query: [`${name}=${text}`] })),
		queryField.map((name) => (request) => ({ query: [...request.query, `${name}=1`, `${name}=2`] })),
		...(route.params
			? [word.map((text) => () => ({ path: route.path.replace(/:\w+/g, text || "%20") }))]
			: []),
		...(route.method === "GET" ? [] : ofBody),
	);
}

/** Each text of a request in turn, with what PostgreSQL or an address cannot hold. Too telling to leave to chance. */
function withEachTextUnstorable(route, request) {
	const inBody = [...(request.body ?? "").matchAll(/(?<=":)"(?:[^"\\]|\\.)*"/g)].slice(0, 12).map((text) => ({
		body: `${request.body.slice(0, text.index + 1)}a\\u0000\\ud800${request.body.slice(text.index + 1)}`,
	}));
	const inQuery = Object.keys(route.query?.shape ?? {}).map((name) => ({
		query: [...request.query.filter((pair) => !pair.startsWith(`${name}=`)), `${name}=abc%00d`],
	}));
	const inPath = route.params ? [{ path: route.path.replace(/:\w+/g, "a%00b") }] : [];
	return [...inBody, ...inQuery, ...inPath].map((change) => ({ ...request, ...change }));
}

function requestsTo(route, hintsFor, mailServer) {
	const part = (name: string) => {
		if (!route[name]) return fc.constant(undefined);
		// With every option set, a request seldom gets past the first rule.
		const tries = [0, 1, 6, 6].map((leftOutPerGiven) =>
			valuesOf(route[name], { ...hintsFor(route, name), leftOutPerGiven }),
		);
		return fc
			.array(fc.oneof(...tries), { minLength: 4, maxLength: 4 })
			.map((values) => values.find((value) => route[name].safeParse(value).success) ?? values[0]);
	};
	return fc.tuple(part("params"), part("query"), part("body")).map(([params, query, value]) => ({
		path: pathOf(route, params),
		query: queryOf(query),
		value: value?.host ? { ...value, ...mailServer } : value,
		get body() {
			return JSON.stringify(this.value);
		},
		type: "application/json",
	}));
}

/** A spoilt request may still be valid. If it then names a mail server, that must be the test's own. */
function staysHere(body: string | undefined, mailServer) {
	if (!body?.includes('"host"')) return true;
	return Object.entries(mailServer).every(([name, value]) =>
		new RegExp(`"${name}":${JSON.stringify(value)}[,}]`).test(body),
	);
}

test(
	"every route answers extreme and malformed input without a fault, and the records stay whole",
	async () => {
		const { shop, probe, faults } = await probedShop();
		const smtp = new URL(shop.standIns.smtpUrl);
		const mailServer = { host: smtp.hostname, port: Number(smtp.port), security: "none" };
		const { routes } = shop.server;
		const leaver = await shop.hire("clerk");
		const accepted = new Set();
		let seed = SEED * 100_000;

		for (let round = 1; round <= SCALE; round++) {
			shop.clock.advance(HOUR_MS);
			await shop.owner.put("/company", { ...exampleCompany, storefrontEnabled: true });
			await shop.owner.post("/company/tax-credentials/practice");
			const hintsFor = await furnish(shop, round);
			// What changes the company comes last, since it can stop all selling. Reads follow the writes that they sum.
			const turn = ({ method, path }) =>
				path.startsWith("/company") ? 3 : ({ GET: 1, DELETE: 2 }[method] ?? 0);
			for (const route of routes.toSorted((one, other) => turn(one) - turn(other))) {
				const { token } = route.path.endsWith("sign-out") ? leaver : shop.owner;
				const fields = Object.keys({ ...route.params?.shape, ...route.query?.shape, ...route.body?.shape });
				const valid = requestsTo(route, hintsFor, mailServer);
				const spoilt = fc.tuple(valid, spoilers(route)).map(([one, spoil]) => ({ ...one, ...spoil(one) }));
				const sample = (requests, numRuns: number) =>
					fc.sample(requests, { seed: seed++, numRuns, unbiased: true });
				const extreme = sample(valid, 1 + 2 * fields.length);
				const fullest = extreme.toSorted((one, other) => keysIn(other.value) - keysIn(one.value))[0];
				const requests = [
					...extreme,
					...withEachTextUnstorable(route, fullest),
					...sample(spoilt, 1 + fields.length),
				];
				for (const { path, query, body, type } of requests) {
					if (!staysHere(body, mailServer)) continue;
					const label = `${route.method} ${route.path}`;
					const { status } = await probe(label, `${path}?${query.join("&")}`, {
						method: route.method,
						token,
						headers: { "content-type": type },
						body,
					});
					if (status === 200) accepted.add(route);
				}
			}
		}

		for (const page of ["/app/", "/tienda/", "/tienda/p/", "/tienda/assets/", "/docs/static/", "/"]) {
			for (const word of wrongWords) await probe(page, `${page}${word}.js?q=${word}`, { method: "GET" });
		}

		expect(await faults()).toEqual({});
		// Requests that all bounce off the schemas would prove nothing.
		expect(accepted.size / routes.length).toBeGreaterThan(0.7);
	},
	180_000 * SCALE,
);
