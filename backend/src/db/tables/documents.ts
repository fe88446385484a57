export type DocumentsTables = Record<never, never>;
