import type { Migration } from "./migration";

export const passkeys: Migration = () => [];
