import type { inquiries as spanish } from "../es/inquiries";

export const inquiries: typeof spanish = {};
