import type { access as spanish } from "../es/access";

export const access: typeof spanish = {};
