import type { Topic } from "@pos/core/api/live";
import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useSession } from "@/store/session";

export const queryClient = new QueryClient({
	defaultOptions: {
		// The shop's server can be reachable while the internet is not, so calls are always tried.
		queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
		mutations: { networkMode: "always" },
	},
});

/** Refetches every query whose key starts with one of the topics. */
export async function refreshTopics(topics: readonly Topic[]): Promise<void> {
	await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active"));

// What one person could see must not be shown to the next.
useSession.subscribe(({ token }, before) => {
	if (token !== before.token) queryClient.clear();
});
