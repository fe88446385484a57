import { colors, fontSizes, MIN_TOUCH_SIZE, radii, screenWidths, space, tones } from "@pos/core/tokens";
import { StyleSheet } from "react-native-unistyles";
import { keepStyleRules } from "@/devices/styleRules";
import { fonts } from "./fonts";

const theme = {
	colors,
	tones,
	space,
	radii,
	fontSizes,
	fonts,
	sizes: { touch: MIN_TOUCH_SIZE, control: 48 },
};

type Breakpoints = typeof screenWidths;

declare module "react-native-unistyles" {
	export interface UnistylesThemes {
		light: typeof theme;
	}
	export interface UnistylesBreakpoints extends Breakpoints {}
}

StyleSheet.configure({
	themes: { light: theme },
	breakpoints: screenWidths,
	settings: { initialTheme: "light", CSSVars: false },
});
keepStyleRules();
