import { randomUUID } from "expo-crypto";

/** Names a write on the device, so that sending it twice does it once. */
export const newId = (): string => randomUUID();
