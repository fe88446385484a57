import type { Feature } from "../http/feature";

export const expenses: Feature = () => {};
