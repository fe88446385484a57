export type InquiriesTables = Record<never, never>;
