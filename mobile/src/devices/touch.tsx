import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardProvider,
} from "react-native-keyboard-controller";
import type { Touch } from "./touch.types";

const ROOM_FOR_AN_ERROR = 56;

export const touch: Touch = {
	Root: ({ children }) => (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardProvider>{children}</KeyboardProvider>
		</GestureHandlerRootView>
	),
	AboveKeyboard: ({ children }) => (
		<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
			{children}
		</KeyboardAvoidingView>
	),
	FormScroll: ({ children }) => (
		<KeyboardAwareScrollView
			bottomOffset={ROOM_FOR_AN_ERROR}
			contentContainerStyle={{ flexGrow: 1 }}
			keyboardShouldPersistTaps="handled"
		>
			{children}
		</KeyboardAwareScrollView>
	),
};
