import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import { newId } from "@/lib/ids";
import type { SecureStore } from "./secureStore.types";

// Some iOS versions refuse a value over 2048 bytes. A character takes up to 4.
const CHUNK = /.{1,500}/gsu;
const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const chunkKeys = (key: string, generation: string, count: number): string[] =>
	Array.from({ length: count }, (_unused, index) => `${key}.${generation}.${index}`);

/** The entry under a key is only `generation:count`, which names the entries that hold the value. */
async function storedChunkKeys(key: string): Promise<string[] | null> {
	const [generation, count] = (await getItemAsync(key, options))?.split(":") ?? [];
	return generation ? chunkKeys(key, generation, Number(count)) : null;
}

async function deleteAll(keys: string[] | null): Promise<void> {
	for (const key of keys ?? []) await deleteItemAsync(key, options);
}

export const secureStore: SecureStore = {
	async get(key) {
		const keys = await storedChunkKeys(key);
		if (!keys) return null;
		const chunks = await Promise.all(keys.map((chunkKey) => getItemAsync(chunkKey, options)));
		return chunks.includes(null) ? null : chunks.join("");
	},
	async set(key, value) {
		const old = await storedChunkKeys(key);
		const chunks = value.match(CHUNK) ?? [];
		const generation = newId();
		const keys = chunkKeys(key, generation, chunks.length);
		for (const [index, chunkKey] of keys.entries())
			await setItemAsync(chunkKey, chunks[index] ?? "", options);
		// Written last, so that a save cut short leaves the old value whole.
		await setItemAsync(key, `${generation}:${chunks.length}`, options);
		await deleteAll(old);
	},
	async remove(key) {
		await deleteAll([...((await storedChunkKeys(key)) ?? []), key]);
	},
};
