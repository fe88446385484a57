import type { Feature } from "../http/feature";

export const tax: Feature = () => {};
