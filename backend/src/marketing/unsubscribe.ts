import { campaignRoutes } from "@pos/core/api/campaigns";
import { shopName } from "@pos/core/api/company";
import { marketingText } from "@pos/core/locales/marketing";
import { htmlPage, textElement } from "@pos/core/receipt/page";
import { colors } from "@pos/core/tokens";
import type { FastifyReply } from "fastify";
import { currentCompany } from "../company/company";
import { optOutAddress } from "../contacts/opt-outs";
import type { Context } from "../context";
import type { FileReply, Handle } from "../http/feature";

/** The token is the address, encrypted: it cannot be made for someone else, and it never expires. */
export function unsubscribeUrl({ secrets }: Context, publicUrl: string, email: string): string {
	const token = Buffer.from(secrets.seal(email), "base64").toString("base64url");
	return `${publicUrl}${campaignRoutes.unsubscribe.path}?token=${token}`;
}

function addressIn({ secrets }: Context, token: string): string | null {
	try {
		return secrets.open(Buffer.from(token, "base64url").toString("base64"));
	} catch {
		return null;
	}
}

const style = `body{margin:0;background:${colors.page};color:${colors.text};font:16px/1.5 system-ui,sans-serif}
header{padding:16px 24px;background:${colors.cream};color:${colors.brand};font-size:20px;font-weight:600}
main{max-width:30em;margin:8vh auto;padding:0 24px}
h1{font-size:24px;line-height:1.3}
button{min-height:48px;padding:0 24px;border:0;border-radius:6px;background:${colors.brand};color:${colors.textOnBrand};font:inherit;font-weight:600;cursor:pointer}
button:active{background:${colors.brandDeep}}`;

async function page(
	context: Context,
	reply: FastifyReply,
	step: "ask" | "done" | "badLink",
): Promise<FileReply> {
	const company = await currentCompany(context);
	const { title, text } = marketingText[step];
	const form =
		step === "ask" ? `<form method="post">${textElement("button", marketingText.ask.button)}</form>` : "";
	const body = `${company ? textElement("header", shopName(company)) : ""}<main>${textElement("h1", title)}${textElement("p", text)}${form}</main>`;
	reply
		.status(step === "badLink" ? 404 : 200)
		.headers({ "cache-control": "no-store", "x-robots-tag": "noindex" });
	return {
		content: htmlPage({ title, language: "es", style, body }),
		contentType: "text/html; charset=utf-8",
	};
}

/** Not rate-limited: a mail provider posts for all its users from a few addresses, and a false token reads nothing. */
export function serveUnsubscribing(context: Context, handle: Handle): void {
	// Mail scanners open every link, so only a POST unsubscribes.
	handle(campaignRoutes.unsubscribePage, ({ query, reply }) =>
		page(context, reply, addressIn(context, query.token) ? "ask" : "badLink"),
	);
	handle(campaignRoutes.unsubscribe, async ({ query, reply }) => {
		const email = addressIn(context, query.token);
		if (email) await context.database.write((tx) => optOutAddress(tx, email));
		return page(context, reply, email ? "done" : "badLink");
	});
}
