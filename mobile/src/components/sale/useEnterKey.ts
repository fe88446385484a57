import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffectEvent } from "react";
import { usePrompts } from "@/components/ui/prompts";
import { listenForEnter } from "@/devices/enterKey";

/** Enter walks through a sale. It is heard only while exactly this many dialogs are open. */
export function useEnterKey(onEnter: () => void, dialogsOpen: 0 | 1): void {
	const hear = useEffectEvent((): boolean => {
		const { layers, question } = usePrompts.getState();
		if (question || layers.length !== dialogsOpen) return false;
		onEnter();
		return true;
	});
	useFocusEffect(useCallback(() => listenForEnter(() => hear()), []));
}
