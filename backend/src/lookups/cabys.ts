import { setImmediate as nextTurn } from "node:timers/promises";
import { MAX_PAGE_SIZE } from "@pos/core/api/fields";
import type { CabysCatalogueState, CabysEntry } from "@pos/core/api/lookups";
import { TextIndex } from "@pos/core/search/text-index";
import { foldText } from "@pos/core/text";
import { toIso } from "@pos/core/time";
import { type Context, perServer } from "../context";
import { setting } from "../db/settings";
import { inChunks } from "../db/stored";
import type { readCabysFile } from "./cabys-file";
import { lookUp } from "./look-up";

const stateSetting = setting<CabysCatalogueState>("cabysCatalogue");
const entriesSetting = setting<CabysEntry[]>("cabysEntries");

/** Crops, animals, food, medicines and medical goods are listed last: "candado" is also a fish, and "tornillo" a dental part. */
const OTHER_TRADES = /^(0[124]|2[1-5]|352|481)/;

interface Catalogue {
	entries: CabysEntry[];
	index: TextIndex<CabysEntry>;
}

export const cabysCatalogueState = async ({ database }: Context): Promise<CabysCatalogueState> =>
	(await stateSetting.read(database.read)) ?? { count: 0, loadedAt: null };

export async function loadCabysCatalogue(context: Context, file: Uint8Array): Promise<CabysCatalogueState> {
	const worker = new URL("./cabys-file.worker.ts", import.meta.url);
	const entries = await context.workers.run<typeof readCabysFile>(worker, file);
	return context.database.write(async (tx) => {
		const state = { count: entries.length, loadedAt: toIso(tx.now) };
		await entriesSetting.write(tx, entries);
		await stateSetting.write(tx, state);
		tx.announce("company");
		return state;
	});
}

async function indexCatalogue({ database }: Context): Promise<Catalogue> {
	const entries = (await entriesSetting.read(database.read)) ?? [];
	const index = new TextIndex<CabysEntry>();
	for (const chunk of inChunks(entries, 250)) {
		await nextTurn();
		for (const entry of chunk) index.set(entry.code, entry.description, entry);
	}
	return { entries, index };
}

const indexed = perServer(() => new Map<string, Promise<Catalogue>>());

/** Indexed by the first search after a load. */
function catalogueOf(context: Context, loadedAt: string): Promise<Catalogue> {
	const known = indexed(context);
	let catalogue = known.get(loadedAt);
	if (!catalogue) {
		catalogue = indexCatalogue(context);
		catalogue.catch(() => known.clear());
		known.clear();
		known.set(loadedAt, catalogue);
	}
	return catalogue;
}

/** Searches the loaded catalogue if there is one, and Hacienda's otherwise. */
export async function searchCabys(context: Context, query: string, limit: number): Promise<CabysEntry[]> {
	const { loadedAt } = await cabysCatalogueState(context);
	if (!loadedAt) {
		const question = `cabys:${limit}:${foldText(query)}`;
		return (await lookUp(context, question, (services) => services.cabys(query, limit))) ?? [];
	}
	const { entries, index } = await catalogueOf(context, loadedAt);
	if (/^\d+$/.test(query)) return entries.filter(({ code }) => code.startsWith(query)).slice(0, limit);
	return index
		.search(query, MAX_PAGE_SIZE)
		.sort((a, b) => Number(OTHER_TRADES.test(a.code)) - Number(OTHER_TRADES.test(b.code)))
		.slice(0, limit);
}
