import type { printing as spanish } from "../es/printing";

export const printing: typeof spanish = {};
