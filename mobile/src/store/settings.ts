import { languages } from "@pos/core/locales/language";
import Constants from "expo-constants";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { page } from "@/devices/page";
import { persisted } from "@/lib/storage";

const settingsSchema = z.object({ language: z.enum(languages), serverUrl: z.string() });
type Settings = z.output<typeof settingsSchema>;

/** A shop that builds its own app can name its server in app.json, so that no phone has to be told. */
const builtInServer: string = Constants.expoConfig?.extra?.serverUrl ?? "";

/** What belongs to this device, whoever is signed in. */
export const useSettings = create<Settings>()(
	persist(
		(): Settings => ({ language: "es", serverUrl: builtInServer }),
		persisted("settings", settingsSchema),
	),
);

/** With no slash at the end. A browser talks to the server that gave it the page. */
export const serverAddress = (): string => page.origin ?? useSettings.getState().serverUrl;
