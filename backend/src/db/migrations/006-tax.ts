import type { Migration } from "./migration";

export const tax: Migration = () => [];
