import type { Feature } from "../http/feature";

export const importing: Feature = () => {};
