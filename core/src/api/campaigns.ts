import { z } from "zod";
import { byId, id, pageOf, pageQuery, paragraphs, text } from "./fields";
import { route } from "./route";

export const campaignTextSchema = z.object({ subject: text(150), body: paragraphs(10_000) });
export type CampaignText = z.output<typeof campaignTextSchema>;

const campaignSchema = z.object({
	id: z.string(),
	subject: z.string(),
	body: z.string(),
	sentAt: z.string(),
	/** The mails that the mail server took. */
	recipients: z.number(),
	failures: z.number(),
	/** Those who left the list before their turn came. */
	skipped: z.number(),
	/** Still to be sent. At 0 the counts are final. */
	waiting: z.number(),
	/** Why some of those wait for another try. */
	delayCause: z.string().nullable(),
});
export type Campaign = z.output<typeof campaignSchema>;

const failureSchema = z.object({ name: z.string(), email: z.string(), cause: z.string() });
export type CampaignFailure = z.output<typeof failureSchema>;

const audienceSchema = z.object({
	/** Different addresses among the customers who opted in. */
	count: z.number(),
	/** One of those customers, for the preview. */
	sample: z.object({ name: z.string(), email: z.string() }).nullable(),
	/** The shop has no mail server yet, so nothing reaches a customer. */
	toPracticeMailbox: z.boolean(),
});
export type Audience = z.output<typeof audienceSchema>;

const unsubscribing = {
	path: "/unsubscribe",
	access: "public",
	query: z.object({ token: z.string().default("") }),
	reply: "text/html",
} as const;

export const campaignRoutes = {
	send: route({
		method: "POST",
		path: "/campaigns/send",
		summary:
			"Mail an offer to the customers who opted in. The same `id`, or with none the same text within a minute, is one campaign",
		access: "manage",
		body: campaignTextSchema.extend({ id: id.optional() }),
		reply: campaignSchema,
	}),
	list: route({
		method: "GET",
		path: "/campaigns",
		summary: "Campaigns, newest first",
		access: "manage",
		query: pageQuery,
		reply: pageOf(campaignSchema),
	}),
	audience: route({
		method: "GET",
		path: "/campaigns/audience",
		summary: "Who would get a campaign now",
		access: "manage",
		reply: audienceSchema,
	}),
	get: route({
		method: "GET",
		path: "/campaigns/:id",
		summary: "One campaign and its progress",
		access: "manage",
		params: byId,
		reply: campaignSchema,
	}),
	failures: route({
		method: "GET",
		path: "/campaigns/:id/failures",
		summary: "The addresses that a campaign did not reach, with the cause",
		access: "manage",
		params: byId,
		query: pageQuery,
		reply: pageOf(failureSchema),
	}),
	unsubscribePage: route({
		...unsubscribing,
		method: "GET",
		summary: "A page with a button to unsubscribe. Opening it changes nothing",
	}),
	unsubscribe: route({
		...unsubscribing,
		method: "POST",
		summary: "Clear the opt-in of a mail's address, by that button or by one click (RFC 8058)",
	}),
};
