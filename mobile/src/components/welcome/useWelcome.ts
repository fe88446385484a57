import type { Topic } from "@pos/core/api/live";
import { type Welcome, welcomeRoute, welcomeSchema } from "@pos/core/api/welcome";
import { MINUTE_MS } from "@pos/core/time";
import { useIsFocused } from "@react-navigation/native";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { send } from "@/lib/api";
import { persisted } from "@/lib/storage";
import { useCompany, useSession, useUser } from "@/store/session";

const topics: Topic[] = ["inquiries", "purchases", "supplierInvoices", "expenses", "staff"];

const keptSchema = z.object({ last: z.object({ scope: z.string(), welcome: welcomeSchema }).nullable() });
type Kept = z.output<typeof keptSchema>;

/** The last reply, for opening with no connection. */
const kept = create<Kept>()(persist((): Kept => ({ last: null }), persisted("welcome", keptSchema)));

useSession.subscribe(({ token }, before) => {
	if (token !== before.token) kept.setState({ last: null });
});

export function useWelcome(): UseQueryResult<Welcome> {
	const { id, role } = useUser();
	const scope = [id, role, useCompany().env].join(" ");
	return useQuery({
		queryKey: ["documents", welcomeRoute.path, scope],
		meta: { topics },
		async queryFn({ signal }) {
			const welcome = await send(welcomeRoute, undefined, { signal });
			kept.setState({ last: { scope, welcome } });
			return welcome;
		},
		initialData() {
			const { last } = kept.getState();
			return last?.scope === scope ? last.welcome : undefined;
		},
		initialDataUpdatedAt: 0,
		// A hidden tab stays mounted, and a till must not ask for figures at every sale.
		enabled: useIsFocused(),
		// Midnight and deadlines pass with no announcement.
		refetchInterval: MINUTE_MS,
	});
}
