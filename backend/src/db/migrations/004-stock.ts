import type { Migration } from "./migration";

export const stock: Migration = () => [];
