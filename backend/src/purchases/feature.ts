import type { Feature } from "../http/feature";

export const purchases: Feature = () => {};
