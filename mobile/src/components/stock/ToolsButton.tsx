import { may } from "@pos/core/permissions";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Languages from "lucide-react-native/icons/languages";
import Tags from "lucide-react-native/icons/tags";
import Truck from "lucide-react-native/icons/truck";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog, IconButton, ListRow, Stack } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { useUser } from "@/store/session";

const tools = [
	["Count", ClipboardCheck, "keepStock"],
	["OrderList", ClipboardList, "keepStock"],
	["PurchaseForm", Truck, "keepStock"],
	["Import", FileSpreadsheet, "keepStock"],
	["AssignCabys", Tags, "keepStock"],
	["Synonyms", Languages, "manage"],
] as const;

/** The way to the inventory's other screens. */
export function ToolsButton(): ReactNode {
	const { t } = useTranslation("inventory");
	const navigation = useAppNavigation();
	const { role } = useUser();
	const [open, setOpen] = useState(false);
	return (
		<>
			<IconButton
				icon={Ellipsis}
				label={t("tools.title")}
				onPress={() => setOpen(true)}
				variant="secondary"
			/>
			{open && (
				<Dialog onClose={() => setOpen(false)} size="small" title={t("tools.title")}>
					<Stack gap="none">
						{tools
							.filter(([, , permission]) => may(role, permission))
							.map(([screen, icon]) => (
								<ListRow
									flat
									icon={icon}
									key={screen}
									onPress={() => {
										setOpen(false);
										navigation.navigate(screen);
									}}
									subtitle={t(`tools.${screen}.hint`)}
									title={t(`tools.${screen}.title`)}
								/>
							))}
					</Stack>
				</Dialog>
			)}
		</>
	);
}
