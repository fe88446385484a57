import type { welcome as spanish } from "../es/welcome";

export const welcome: typeof spanish = {};
