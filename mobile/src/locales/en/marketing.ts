import type { marketing as spanish } from "../es/marketing";

export const marketing: typeof spanish = {};
