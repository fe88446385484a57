import { useEffect } from "react";
import { create } from "zustand";
import { offlineApp } from "@/devices/offlineApp";
import { claimStorage, type StorageClaim } from "@/devices/storageClaim";
import { engine } from "./engine";

const useInstallation = create<{ claim: StorageClaim | null; newRelease: boolean }>(() => ({
	claim: null,
	newRelease: false,
}));

let asked = false;

function settleIn(): void {
	if (asked) return;
	asked = true;
	claimStorage((claim) => {
		useInstallation.setState({ claim });
		if (claim === "ours") offlineApp.keep(() => useInstallation.setState({ newRelease: true }));
	});
	// An upgrade restarts the server, so coming back to it is when a new release may be there.
	engine.link.state.subscribe(({ status }, before) => {
		if (status === "live" && before.status !== "live") offlineApp.checkForRelease();
	});
}

/** Whether this copy of the app may open the database. Null until it is known. */
export function useStorageClaim(): StorageClaim | null {
	useEffect(settleIn, []);
	return useInstallation((state) => state.claim);
}

export const useNewRelease = (): boolean => useInstallation((state) => state.newRelease);
