import type { Migration } from "./migration";

export const expenses: Migration = () => [];
