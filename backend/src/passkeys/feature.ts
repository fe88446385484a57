import type { Feature } from "../http/feature";

export const passkeys: Feature = () => {};
