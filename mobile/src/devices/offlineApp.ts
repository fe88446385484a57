import type { OfflineApp } from "./offlineApp.types";

const nothingToDo = (): void => undefined;

export const offlineApp: OfflineApp = {
	keep: nothingToDo,
	checkForRelease: nothingToDo,
	restart: nothingToDo,
};
