import type { contacts as spanish } from "../es/contacts";

export const contacts: typeof spanish = {};
