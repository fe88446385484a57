import { useWide } from "@/components/ui";
import { type Module, useModules } from "./modules";
import { isTabRoot, type TabRoot } from "./tabs";

const PHONE_TABS = 4;

/** The modules that the rail or the bottom tabs have room for. More lists the rest. */
export function useBarModules(): (Module & { screen: TabRoot })[] {
	const tabs = useModules().filter((module): module is Module & { screen: TabRoot } =>
		isTabRoot(module.screen),
	);
	return useWide() ? tabs : tabs.slice(0, PHONE_TABS);
}
