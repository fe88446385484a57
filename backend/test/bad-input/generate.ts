import fc from "fast-check";
import { cursors, dates, extremeNumbers, formattedTexts, oddTexts, plainNumbers } from "./values";

const fitting = (schema, values) => values.filter((value) => schema.safeParse(value).success);

/** Picks from the pools that are not empty, the earlier ones more often. */
function pick(...pools) {
	const filled = pools.filter((pool) => pool.length > 0);
	if (filled.length === 0) return fc.constant("nothing fits");
	return fc.oneof(
		...filled.map((pool, place) => ({ arbitrary: fc.constantFrom(...pool), weight: filled.length - place })),
	);
}

function textFor(schema, field: string, hints) {
	if (field === "cursor") return pick(cursors);
	const longest = ["W", "🔩", "a ", "\n."].map((unit) =>
		unit.repeat(Math.floor((schema.maxLength ?? 2000) / unit.length)),
	);
	return pick(
		...[hints.textsFor(field), formattedTexts, [...oddTexts, ...longest], dates].map((pool) =>
			fitting(schema, pool),
		),
	);
}

/** Now and then as long as the schema allows, with one item repeated: that is what overflows a sum. */
function listOf(schema, item) {
	const limit = (name: string) =>
		schema.def.checks?.map((check) => check._zod.def).find((rule) => rule.check === name);
	const minLength = limit("min_length")?.minimum ?? 0;
	const maxLength = limit("max_length")?.maximum ?? 1000;
	return fc.oneof(
		{ weight: 12, arbitrary: fc.array(item, { minLength, maxLength: Math.min(maxLength, minLength + 2) }) },
		{ weight: 1, arbitrary: item.map((value) => Array(maxLength).fill(value)) },
	);
}

/**
 * Values that a zod schema's fields accept, many of them at a limit. `hints.idFor(field)` and `hints.textsFor(field)`
 * give values that the shop knows, so that a request gets past the look-ups. `hints.leftOutPerGiven` thins out optional fields.
 */
export function valuesOf(schema, hints, field = "") {
	const { def } = schema;
	const inner = (part, name = field) => valuesOf(part, hints, name);
	const fields = (entries) =>
		fc.record(Object.fromEntries(entries.map(([name, part]) => [name, inner(part, name)])));
	switch (def.type) {
		case "object":
			return fields(Object.entries(def.shape));
		case "record":
			return fields(def.keyType.options.map((name) => [name, def.valueType]));
		case "array":
			return listOf(schema, inner(def.element));
		case "union":
			return fc.oneof(...def.options.map((option) => inner(option)));
		case "optional":
		case "default":
			return fc.oneof(
				{ weight: 1, arbitrary: inner(def.innerType) },
				{ weight: hints.leftOutPerGiven, arbitrary: fc.constant(undefined) },
			);
		case "nullable":
			return fc.option(inner(def.innerType));
		case "pipe":
			if (def.in.def.type === "transform") return inner(def.out);
			return pick(fitting(schema, [...formattedTexts, ...oddTexts, "true", "0"]));
		case "enum":
			return pick(schema.options);
		case "literal":
			return pick(def.values);
		case "boolean":
			return fc.boolean();
		case "number":
			return pick(
				fitting(schema, plainNumbers),
				fitting(schema, [...extremeNumbers, schema.minValue, schema.maxValue]),
			);
		case "string":
			return schema.format === "guid" ? hints.idFor(field) : textFor(schema, field, hints);
		default:
			throw new Error(`Teach valuesOf the zod type "${def.type}", which the field "${field}" has.`);
	}
}

const pathsIn = (value, path = []) => [
	path,
	...Object.entries(value && typeof value === "object" ? value : {})
		.slice(0, 40)
		.flatMap(([key, part]) => pathsIn(part, [...path, key])),
];

/** The JSON text of `value`, with the part that `place` picks written as `json`. */
export function withPartReplaced(value, place: number, json: string) {
	const holder = { value: JSON.parse(JSON.stringify(value)) };
	const paths = pathsIn(holder.value, ["value"]);
	const path = paths[place % paths.length];
	path.slice(0, -1).reduce((parent, key) => parent[key], holder)[path.at(-1)] = "@replaced@";
	return JSON.stringify(holder.value).replace('"@replaced@"', () => json);
}

/** A file that is cut short, or has a few bytes changed. */
export const damaged = (file: Uint8Array) =>
	fc.oneof(
		fc.nat(file.length - 1).map((length) => file.subarray(0, length)),
		fc
			.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
			.map((changes) => {
				const copy = Buffer.from(file);
				for (const [at, byte] of changes) copy[at] = byte;
				return copy;
			}),
	);
