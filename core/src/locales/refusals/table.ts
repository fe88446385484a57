import type { Wording } from "../language";

/** Each refusal code with its HTTP status and its words. `{{name}}` is filled from the refusal's details. */
export type RefusalTable = Record<string, Wording & { status: number }>;
