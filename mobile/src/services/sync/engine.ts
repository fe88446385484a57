import { liveRoutes } from "@pos/core/api/live";
import { fetch } from "expo/fetch";
import { createLocalDatabase } from "@/db/database";
import { openSqlite } from "@/db/openSqlite";
import { type AnyInput, send } from "@/lib/api";
import { newId } from "@/lib/ids";
import { queryClient, refreshTopics } from "@/lib/queryClient";
import { useSession } from "@/store/session";
import { serverAddress } from "@/store/settings";
import { SyncEngine } from "./SyncEngine";

async function openEvents(signal: AbortSignal): Promise<ReadableStream<Uint8Array>> {
	// axios and React Native's own fetch cannot read a reply as it arrives.
	const response = await fetch(serverAddress() + liveRoutes.events.path, {
		headers: { Authorization: `Bearer ${useSession.getState().token}`, Accept: "text/event-stream" },
		signal,
	});
	if (!response.ok || !response.body)
		throw new Error(`The stream was refused with status ${response.status}`);
	return response.body;
}

/** The app's one engine. `SyncProvider` starts and stops it. */
export const engine = new SyncEngine({
	db: createLocalDatabase(openSqlite),
	transport: { call: (route, input) => send(route, input as AnyInput), openEvents },
	clock: {
		now: () => Date.now(),
		after: (ms, run) => {
			const timer = setTimeout(run, ms);
			return () => clearTimeout(timer);
		},
	},
	newId,
	onChanged: (topics) => void (topics === "all" ? queryClient.invalidateQueries() : refreshTopics(topics)),
});
