import { languages } from "@pos/core/locales/language";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { page } from "@/devices/page";
import { persisted } from "@/lib/storage";

const settingsSchema = z.object({ language: z.enum(languages), serverUrl: z.string() });
type Settings = z.output<typeof settingsSchema>;

/** What belongs to this device, whoever is signed in. */
export const useSettings = create<Settings>()(
	persist((): Settings => ({ language: "es", serverUrl: "" }), persisted("settings", settingsSchema)),
);

/** With no slash at the end. A browser talks to the server that gave it the page. */
export const serverAddress = (): string => page.origin ?? useSettings.getState().serverUrl;
