import type { Migration } from "./migration";

export const marketing: Migration = () => [];
