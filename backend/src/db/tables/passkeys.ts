export type PasskeysTables = Record<never, never>;
