import { addDays, daysBetween } from "../calendar";
import { type Instant, shopDay, startOfShopDay } from "../time";

const ANSWER_DAYS = 8;
const WARNING_FROM_DAY = 6;

/** An invoice received before this instant has expired. The day of receipt is day 0, and day 8 is the last. */
export const oldestAnswerable = (now: Instant): number => startOfShopDay(addDays(shopDay(now), -ANSWER_DAYS));

/** 0 on the last day, and negative once it has expired. */
export const daysLeftToAnswer = (receivedAt: Instant, now: Instant): number =>
	daysBetween(shopDay(oldestAnswerable(now)), shopDay(receivedAt));

export const isUrgent = (daysLeft: number): boolean => ANSWER_DAYS - daysLeft >= WARNING_FROM_DAY;
