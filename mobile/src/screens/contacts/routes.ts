import type { ScreenTable } from "@/navigation/screenTable";
import { ContactsScreen } from "./ContactsScreen";

export type ContactsParams = {
	Contacts: undefined;
};

export const contactsScreens: ScreenTable<ContactsParams> = {
	Contacts: { path: "contacts", component: ContactsScreen, permission: "attend" },
};
