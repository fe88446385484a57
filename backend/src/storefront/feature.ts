import type { Feature } from "../http/feature";

export const storefront: Feature = () => {};
