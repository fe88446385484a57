import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { Haptics } from "./haptics.types";

export const haptics: Haptics = {
	tap: () => void selectionAsync(),
	success: () => void notificationAsync(NotificationFeedbackType.Success),
	failure: () => void notificationAsync(NotificationFeedbackType.Error),
};
