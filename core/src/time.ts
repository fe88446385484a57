export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Costa Rica is at UTC−6 all year. */
const SHOP_OFFSET_MS = -6 * HOUR_MS;

/** Milliseconds since 1970, or an ISO timestamp. */
export type Instant = number | string;

/** A calendar day in Costa Rica, as `YYYY-MM-DD`. */
export type Day = string;

export const toIso = (instant: Instant): string => new Date(instant).toISOString();

/** `2027-01-05T18:30:00-06:00` */
export const shopTimestamp = (instant: Instant): string =>
	`${toIso(new Date(instant).getTime() + SHOP_OFFSET_MS).slice(0, 19)}-06:00`;

export const shopDay = (instant: Instant): Day => shopTimestamp(instant).slice(0, 10);

export const startOfShopDay = (day: Day): number => Date.parse(`${day}T00:00:00Z`) - SHOP_OFFSET_MS;
