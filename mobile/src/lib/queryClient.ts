import type { Topic } from "@pos/core/api/live";
import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useSession } from "@/store/session";

declare module "@tanstack/react-query" {
	interface Register {
		/** For a query that follows more topics than the one in its key. */
		queryMeta: { topics: readonly Topic[] };
	}
}

export const queryClient = new QueryClient({
	defaultOptions: {
		// The shop's server can be reachable while the internet is not, so calls are always tried.
		queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
		mutations: { networkMode: "always" },
	},
});

/** Refetches every query whose key starts with one of the topics, or whose `meta` names one. */
export async function refreshTopics(topics: readonly Topic[]): Promise<void> {
	await queryClient.invalidateQueries({
		predicate: ({ queryKey, meta }) =>
			topics.some((topic) => topic === queryKey[0] || meta?.topics.includes(topic)),
	});
}

AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active"));

// What one person could see must not be shown to the next.
useSession.subscribe(({ token }, before) => {
	if (token !== before.token) queryClient.clear();
});
