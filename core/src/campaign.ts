import type { CampaignText } from "./api/campaigns";

export const NAME_PLACEHOLDER = "{name}";

/** People who write in Spanish type `{nombre}`. */
const placeholders = /\{\s*(name|nombre)\s*\}/gi;

export function personalise({ subject, body }: CampaignText, name: string): CampaignText {
	const fill = (text: string): string => text.replace(placeholders, () => name);
	return { subject: fill(subject), body: fill(body) };
}
