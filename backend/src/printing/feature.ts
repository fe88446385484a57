import type { Feature } from "../http/feature";

export const printing: Feature = () => {};
