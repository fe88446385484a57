import { colors, tones } from "@pos/core/tokens";

/** The colours of text and icons. Each keeps a contrast of 4.5 on the surfaces that it is used on. */
export const inks = {
	text: colors.text,
	soft: colors.textSoft,
	muted: colors.textMuted,
	brand: colors.brand,
	onBrand: colors.textOnBrand,
	good: tones.good.text,
	warning: tones.warning.text,
	bad: tones.bad.text,
	info: tones.info.text,
	neutral: tones.neutral.text,
};
export type Ink = keyof typeof inks;
