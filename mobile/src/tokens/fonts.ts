import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { Platform } from "react-native";

export const fontFiles = { DMSans_400Regular, DMSans_500Medium, DMSans_600SemiBold };

// DM Sans has no ₡. A phone falls back to its system font; a browser must be told to.
const family = (name: keyof typeof fontFiles): string =>
	Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
	regular: family("DMSans_400Regular"),
	medium: family("DMSans_500Medium"),
	semibold: family("DMSans_600SemiBold"),
};
