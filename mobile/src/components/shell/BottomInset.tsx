import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Keeps a screen clear of the home bar where no bottom tabs do. */
export function BottomInset({ off = false, children }: PropsWithChildren<{ off?: boolean }>): ReactNode {
	return <View style={styles.inset(off)}>{children}</View>;
}

const styles = StyleSheet.create((_theme, runtime) => ({
	inset: (off: boolean) => ({ flex: 1, minWidth: 0, paddingBottom: off ? 0 : runtime.insets.bottom }),
}));
