import { type ContactsParams, contactsScreens } from "@/screens/contacts/routes";
import { type DocumentsParams, documentsScreens } from "@/screens/documents/routes";
import { type ExpensesParams, expensesScreens } from "@/screens/expenses/routes";
import { type ImportingParams, importingScreens } from "@/screens/importing/routes";
import { type InquiriesParams, inquiriesScreens } from "@/screens/inquiries/routes";
import { type InventoryParams, inventoryScreens } from "@/screens/inventory/routes";
import { type MarketingParams, marketingScreens } from "@/screens/marketing/routes";
import { type OperationsParams, operationsScreens } from "@/screens/operations/routes";
import { type PrintingParams, printingScreens } from "@/screens/printing/routes";
import { type PurchasesParams, purchasesScreens } from "@/screens/purchases/routes";
import { type SaleParams, saleScreens } from "@/screens/sale/routes";
import { type SettingsParams, settingsScreens } from "@/screens/settings/routes";
import { type StaffParams, staffScreens } from "@/screens/staff/routes";
import { type SuppliersParams, suppliersScreens } from "@/screens/suppliers/routes";
import { type SyncParams, syncScreens } from "@/screens/sync/routes";
import { type TaxParams, taxScreens } from "@/screens/tax/routes";
import { type WelcomeParams, welcomeScreens } from "@/screens/welcome/routes";
import type { ScreenEntry, ScreenTable } from "./screenTable";
import type { TabRoot } from "./tabs";

export type ScreenParams = WelcomeParams &
	SaleParams &
	InventoryParams &
	ImportingParams &
	InquiriesParams &
	DocumentsParams &
	PurchasesParams &
	SuppliersParams &
	ExpensesParams &
	ContactsParams &
	MarketingParams &
	StaffParams &
	TaxParams &
	PrintingParams &
	SyncParams &
	OperationsParams &
	SettingsParams;

type Placed<Params> = Record<keyof Params, ScreenEntry & { tab: TabRoot }>;

/** A screen opened by its URL lands in its feature's tab, or in More when it is a setting. */
const inTab = <Params>(tab: TabRoot, table: ScreenTable<Params>): Placed<Params> =>
	Object.fromEntries(
		Object.entries<ScreenEntry>(table).map(([name, entry]) => [
			name,
			{ ...entry, tab: entry.path.startsWith("settings") ? "More" : tab },
		]),
	) as Placed<Params>;

export const screens: Placed<ScreenParams> = {
	...inTab<WelcomeParams>("Welcome", welcomeScreens),
	...inTab<SaleParams>("Sale", saleScreens),
	...inTab<InventoryParams>("Inventory", inventoryScreens),
	...inTab<ImportingParams>("Inventory", importingScreens),
	...inTab<InquiriesParams>("Inquiries", inquiriesScreens),
	...inTab<DocumentsParams>("Documents", documentsScreens),
	...inTab<PurchasesParams>("Purchases", purchasesScreens),
	...inTab<SuppliersParams>("More", suppliersScreens),
	...inTab<ExpensesParams>("More", expensesScreens),
	...inTab<ContactsParams>("Contacts", contactsScreens),
	...inTab<MarketingParams>("More", marketingScreens),
	...inTab<StaffParams>("More", staffScreens),
	...inTab<TaxParams>("Welcome", taxScreens),
	...inTab<PrintingParams>("More", printingScreens),
	...inTab<SyncParams>("More", syncScreens),
	...inTab<OperationsParams>("More", operationsScreens),
	...inTab<SettingsParams>("More", settingsScreens),
};
