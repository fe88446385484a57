import type { Migration } from "./migration";

export const suppliers: Migration = () => [];
