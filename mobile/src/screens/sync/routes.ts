import type { ScreenTable } from "@/navigation/screenTable";
import { QueueScreen } from "./QueueScreen";

export type SyncParams = {
	Queue: undefined;
};

export const syncScreens: ScreenTable<SyncParams> = {
	Queue: { path: "queue", component: QueueScreen, permission: "attend" },
};
