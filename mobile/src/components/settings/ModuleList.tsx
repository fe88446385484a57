import type { ReactNode } from "react";
import { ListRow, Stack } from "@/components/ui";
import type { Module } from "@/navigation/modules";
import { useAppNavigation } from "@/navigation/types";

export function ModuleList({ modules }: { modules: Module[] }): ReactNode {
	const navigation = useAppNavigation();
	return (
		<Stack gap="xs">
			{modules.map(({ screen, icon, label }) => (
				<ListRow icon={icon} key={screen} onPress={() => navigation.navigate(screen)} title={label} />
			))}
		</Stack>
	);
}
