import type { importing as spanish } from "../es/importing";

export const importing: typeof spanish = {};
