import type { Haptics } from "./haptics.types";

const still = (): void => undefined;

export const haptics: Haptics = { tap: still, success: still, failure: still };
