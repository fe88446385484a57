import { type Logger, pino } from "pino";

/** Errors keep their message and stack only: drivers attach the values of queries and requests to the rest. */
export const createLog = (level: string): Logger =>
	pino({
		level,
		base: null,
		timestamp: pino.stdTimeFunctions.isoTime,
		serializers: {
			err: (error?: Error & { code?: string }) => ({
				message: error?.message,
				code: error?.code,
				stack: error?.stack,
			}),
		},
	});
