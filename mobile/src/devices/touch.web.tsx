import { Fragment } from "react";
import { ScrollView } from "react-native";
import type { Touch } from "./touch.types";

export const touch: Touch = {
	Root: Fragment,
	AboveKeyboard: Fragment,
	SheetHandle: ({ children }) => children,
	DropIn: Fragment,
	FormScroll: ({ children }) => (
		<ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
			{children}
		</ScrollView>
	),
};
