import type { ScreenTable } from "@/navigation/screenTable";
import { ContactScreen } from "./ContactScreen";
import { ContactsScreen } from "./ContactsScreen";

export type ContactsParams = {
	Contacts: undefined;
	Contact: { contactId: string };
};

export const contactsScreens: ScreenTable<ContactsParams> = {
	Contacts: { path: "contacts", component: ContactsScreen, permission: "attend" },
	Contact: { path: "contacts/:contactId", component: ContactScreen, permission: "attend" },
};
