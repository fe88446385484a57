import type { Feature } from "../http/feature";

export const stock: Feature = () => {};
