import { colors, radii, screenWidths, tones } from "@pos/core/tokens";

const inPixels = (sizes: Record<string, number>): Record<string, string> =>
	Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

export default {
	theme: { colors: { ...colors, ...tones }, borderRadius: inPixels(radii), screens: inPixels(screenWidths) },
};
