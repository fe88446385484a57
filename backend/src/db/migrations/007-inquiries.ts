import type { Migration } from "./migration";

export const inquiries: Migration = () => [];
