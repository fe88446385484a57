import type { Feature } from "../http/feature";

export const stats: Feature = () => {};
