import { View } from "react-native";
import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardProvider,
} from "react-native-keyboard-controller";
import Animated, { FadeInUp } from "react-native-reanimated";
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
	// On Android a modal is outside the app's root view, so gestures in it need a root of their own.
	SheetHandle: ({ onSwipeDown, children }) => (
		<GestureHandlerRootView style={{ flex: 0 }}>
			<GestureDetector
				gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onSwipeDown)}
			>
				<View collapsable={false}>{children}</View>
			</GestureDetector>
		</GestureHandlerRootView>
	),
	DropIn: ({ children }) => <Animated.View entering={FadeInUp.duration(160)}>{children}</Animated.View>,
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
