import type { Feature } from "../http/feature";

export const operations: Feature = () => {};
