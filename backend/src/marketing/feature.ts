import type { Feature } from "../http/feature";

export const marketing: Feature = () => {};
