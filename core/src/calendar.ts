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
