import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { useConnectLink } from "@/components/shell/useConnectLink";
import { PromptHost } from "@/components/ui";
import { page } from "@/devices/page";
import { touch } from "@/devices/touch";
import { queryClient } from "@/lib/queryClient";
import { SignedIn } from "@/navigation/SignedIn";
import { InsecurePageScreen } from "@/screens/access/InsecurePageScreen";
import { SignInScreen } from "@/screens/access/SignInScreen";
import { useSession } from "@/store/session";
import { fontFiles } from "@/tokens/fonts";

function Entrance(): ReactNode {
	const token = useSession((session) => session.token);
	useConnectLink();
	if (!page.isSecure) return <InsecurePageScreen />;
	return token ? <SignedIn key={token} /> : <SignInScreen />;
}

export function App(): ReactNode {
	const [fontsLoaded, fontError] = useFonts(fontFiles);
	return (
		<touch.Root>
			<SafeAreaProvider>
				<QueryClientProvider client={queryClient}>
					<StatusBar style="dark" />
					<View style={styles.app}>
						<ErrorBoundary>{(fontsLoaded || fontError) && <Entrance />}</ErrorBoundary>
					</View>
					<PromptHost />
				</QueryClientProvider>
			</SafeAreaProvider>
		</touch.Root>
	);
}

const styles = StyleSheet.create((theme, runtime) => ({
	app: {
		flex: 1,
		paddingTop: runtime.insets.top,
		paddingLeft: runtime.insets.left,
		paddingRight: runtime.insets.right,
		backgroundColor: theme.colors.page,
	},
}));
