import type { SecureStore } from "./secureStore.types";

/** A browser has no safe place for a secret, so it keeps none. */
export const secureStore: SecureStore = {
	get: async () => null,
	set: async () => undefined,
	remove: async () => undefined,
};
