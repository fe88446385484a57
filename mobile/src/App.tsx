import type { ReactNode } from "react";
import { AppNavigator } from "@/navigation/AppNavigator";

export function App(): ReactNode {
	return <AppNavigator />;
}
