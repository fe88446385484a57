import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { type Day, type Instant, shopTimestamp } from "./time";

dayjs.extend(utc);

export const addDays = (day: Day, days: number): Day => dayjs.utc(day).add(days, "day").format("YYYY-MM-DD");

export const daysBetween = (from: Day, to: Day): number => dayjs.utc(to).diff(dayjs.utc(from), "day");

/** The shop's wall clock at that instant, for formatting and calendar sums in any device zone. */
export const shopClock = (instant: Instant): dayjs.Dayjs => dayjs.utc(shopTimestamp(instant).slice(0, 19));

export const formatDay = (day: Day): string => dayjs.utc(day).format("DD/MM/YYYY");

export const formatTime = (instant: Instant): string => shopClock(instant).format("HH:mm");

export const formatDateTime = (instant: Instant): string => shopClock(instant).format("DD/MM/YYYY HH:mm");

/** A month given as `YYYY-MM`: its first day, and the first day of the next. */
export const monthBounds = (month: string): { first: Day; next: Day } => ({
	first: `${month}-01`,
	next: dayjs.utc(`${month}-01`).add(1, "month").format("YYYY-MM-DD"),
});
