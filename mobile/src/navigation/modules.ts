import { may, type Permission } from "@pos/core/permissions";
import Building from "lucide-react-native/icons/building";
import CircleUser from "lucide-react-native/icons/circle-user";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import FileKey from "lucide-react-native/icons/file-key";
import FileText from "lucide-react-native/icons/file-text";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import Languages from "lucide-react-native/icons/languages";
import Mail from "lucide-react-native/icons/mail";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircleQuestion from "lucide-react-native/icons/message-circle-question-mark";
import Package from "lucide-react-native/icons/package";
import Printer from "lucide-react-native/icons/printer";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Settings from "lucide-react-native/icons/settings";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import Smartphone from "lucide-react-native/icons/smartphone";
import Store from "lucide-react-native/icons/store";
import Truck from "lucide-react-native/icons/truck";
import UserCog from "lucide-react-native/icons/user-cog";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import type { IconShape } from "@/components/ui";
import type { common } from "@/locales/es/common";
import { useUser } from "@/store/session";
import type { EntryScreen } from "./types";

interface Entry {
	screen: EntryScreen & keyof typeof common.screens;
	icon: IconShape;
	permission: Permission;
}

export interface Module extends Entry {
	label: string;
}

export const modules: Entry[] = [
	{ screen: "Welcome", icon: House, permission: "attend" },
	{ screen: "Sale", icon: ShoppingCart, permission: "sell" },
	{ screen: "Inventory", icon: Package, permission: "attend" },
	{ screen: "Inquiries", icon: MessageCircleQuestion, permission: "attend" },
	{ screen: "Documents", icon: ReceiptText, permission: "sell" },
	{ screen: "Purchases", icon: Truck, permission: "keepStock" },
	{ screen: "Contacts", icon: Users, permission: "attend" },
	{ screen: "SupplierInvoices", icon: Inbox, permission: "keepStock" },
	{ screen: "Expenses", icon: Wallet, permission: "keepStock" },
	{ screen: "Marketing", icon: Megaphone, permission: "manage" },
	{ screen: "Queue", icon: CloudUpload, permission: "attend" },
	{ screen: "Settings", icon: Settings, permission: "attend" },
];

export const settingsSections: Entry[] = [
	{ screen: "CompanySettings", icon: Building, permission: "manage" },
	{ screen: "TaxSettings", icon: FileKey, permission: "manage" },
	{ screen: "MailSettings", icon: Mail, permission: "manage" },
	{ screen: "StorefrontSettings", icon: Store, permission: "manage" },
	{ screen: "Staff", icon: UserCog, permission: "manage" },
	{ screen: "Account", icon: CircleUser, permission: "attend" },
	{ screen: "Templates", icon: FileText, permission: "manage" },
	{ screen: "Printers", icon: Printer, permission: "attend" },
	{ screen: "Language", icon: Languages, permission: "attend" },
	{ screen: "Backups", icon: DatabaseBackup, permission: "manage" },
	{ screen: "ConnectPhone", icon: Smartphone, permission: "manage" },
];

function useAllowed(entries: Entry[]): Module[] {
	const { t } = useTranslation();
	const { role } = useUser();
	return entries
		.filter((entry) => may(role, entry.permission))
		.map((entry) => ({ ...entry, label: t(`screens.${entry.screen}`) }));
}

/** The modules that the signed-in role may open, with their names. */
export const useModules = (): Module[] => useAllowed(modules);

export const useSettingsSections = (): Module[] => useAllowed(settingsSections);
