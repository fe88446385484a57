export type Haptics = Record<"tap" | "success" | "failure", () => void>;
