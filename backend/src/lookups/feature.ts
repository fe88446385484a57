import type { Feature } from "../http/feature";

export const lookups: Feature = () => {};
