import {
	findFocusedRoute,
	getPathFromState,
	getStateFromPath,
	type LinkingOptions,
	type NavigationState,
	type ParamListBase,
	type PartialState,
} from "@react-navigation/native";
import { screens } from "./registry";
import { tabName } from "./tabs";
import type { ScreenName } from "./types";

const BASE_PATH = "/app";

// A screen has one URL whichever tab it is open in, so paths are matched against a flat list.
const flat = {
	screens: Object.fromEntries(
		Object.entries(screens).map(([name, { path, parse }]) => [name, { path, parse }]),
	),
};

/** The screen open in its own tab, with that tab's root beneath it to go back to. */
export function stateShowing(name: ScreenName, params?: object): PartialState<NavigationState> {
	const { tab } = screens[name];
	const routes = name === tab ? [{ name, params }] : [{ name: tab }, { name, params }];
	return { routes: [{ name: tabName(tab), state: { index: routes.length - 1, routes } }] };
}

export const linking: LinkingOptions<ParamListBase> = {
	// On a phone, `hardwarepos://app/sale` opens what `/app/sale` does in a browser.
	prefixes: ["hardwarepos://"],
	filter: (url) => url.startsWith(`hardwarepos:/${BASE_PATH}`),
	getStateFromPath(path) {
		const route = getStateFromPath(path.replace(/^\/?app/, "") || "/", flat)?.routes[0];
		return route ? stateShowing(route.name as ScreenName, route.params) : stateShowing("Welcome");
	},
	getPathFromState(state) {
		const { name = "Welcome", params } = findFocusedRoute(state) ?? {};
		// A tab that has just opened has no state of its own yet: its params say what it shows.
		const opening = name.endsWith("Tab") && (params as { params?: object } | undefined);
		const route = name.endsWith("Tab")
			? { name: name.slice(0, -3), params: opening ? opening.params : undefined }
			: { name, params };
		const given = Object.entries(route.params ?? {}).filter(([, value]) => value !== undefined);
		return (
			BASE_PATH +
			getPathFromState({ routes: [{ name: route.name, params: Object.fromEntries(given) }] }, flat)
		);
	},
};
