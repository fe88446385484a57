import { staffRoutes, type User } from "@pos/core/api/access";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { limitsText } from "@/components/staff/limits";
import { MemberDialog } from "@/components/staff/MemberDialog";
import { Badge, ListRow, QueryList, Screen } from "@/components/ui";
import { useRoutePages } from "@/lib/routeHooks";
import { useCompany } from "@/store/session";

export function StaffScreen(): ReactNode {
	const { t } = useTranslation(["staff", "common"]);
	const { currency } = useCompany();
	const [editing, setEditing] = useState<{ member?: User } | null>(null);
	return (
		<Screen
			mainAction={{ icon: UserPlus, label: t("invite"), onPress: () => setEditing({}) }}
			scroll={false}
			title={t("common:screens.Staff")}
			width="form"
		>
			<QueryList
				empty={{ title: t("empty") }}
				keyOf={(member) => member.id}
				query={useRoutePages("staff", staffRoutes.list)}
				renderItem={(member) => (
					<ListRow
						onPress={() => setEditing({ member })}
						subtitle={[
							member.name !== member.email && member.email,
							limitsText(member, currency) ?? t(`roleHints.${member.role}`),
						]
							.filter(Boolean)
							.join("\n")}
						title={member.name}
						trailing={
							member.active ? (
								<Badge label={t(`common:roles.${member.role}`)} tone="info" />
							) : (
								<Badge label={t("inactive")} />
							)
						}
					/>
				)}
			/>
			{editing && <MemberDialog {...editing} onClose={() => setEditing(null)} />}
		</Screen>
	);
}
