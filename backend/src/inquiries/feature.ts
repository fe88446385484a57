import type { Feature } from "../http/feature";

export const inquiries: Feature = () => {};
