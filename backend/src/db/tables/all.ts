import type { BaseTables } from "./base";
import type { CatalogTables } from "./catalog";
import type { DocumentsTables } from "./documents";
import type { ExpensesTables } from "./expenses";
import type { InquiriesTables } from "./inquiries";
import type { MarketingTables } from "./marketing";
import type { PasskeysTables } from "./passkeys";
import type { PrintingTables } from "./printing";
import type { PurchasesTables } from "./purchases";
import type { StatsTables } from "./stats";
import type { StockTables } from "./stock";
import type { SuppliersTables } from "./suppliers";
import type { TaxTables } from "./tax";

export type Tables = BaseTables &
	CatalogTables &
	DocumentsTables &
	StockTables &
	PurchasesTables &
	TaxTables &
	InquiriesTables &
	PrintingTables &
	SuppliersTables &
	ExpensesTables &
	MarketingTables &
	StatsTables &
	PasskeysTables;
