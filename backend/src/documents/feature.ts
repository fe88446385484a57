import type { Feature } from "../http/feature";

export const documents: Feature = () => {};
