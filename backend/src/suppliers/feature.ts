import type { Feature } from "../http/feature";

export const suppliers: Feature = () => {};
