import type { Migration } from "./migration";

export const purchases: Migration = () => [];
