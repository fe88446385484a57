import { UnistylesRuntime } from "react-native-unistyles";
import type * as Native from "./styleRules";

interface WebRuntime {
	services: { shadowRegistry: { add: () => void; remove: () => void } };
}

/**
 * Unistyles 3.3 counts the elements that use each CSS rule, drops a rule with its last one, and writes the whole
 * sheet again at each drop and each return: over 50 times for one payment. It has no setting for this, so the
 * counting is turned off and a rule is written once.
 */
export const keepStyleRules: typeof Native.keepStyleRules = () => {
	const { shadowRegistry } = (UnistylesRuntime as unknown as WebRuntime).services;
	shadowRegistry.add = () => undefined;
	shadowRegistry.remove = () => undefined;
};
