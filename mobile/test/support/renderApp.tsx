import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { configure, render } from "@testing-library/react-native";
import axios from "axios";
import { Dimensions, Linking } from "react-native";
import { App } from "@/App";
import { queryClient } from "@/lib/queryClient";
import { endSession, startSession } from "@/store/session";
import { useSettings } from "@/store/settings";

axios.defaults.proxy = false;
// A first render also compiles the modules that it needs.
configure({ asyncUtilTimeout: 30_000 });

export const sizes = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };

/** One shop for the whole test file: `{url, sandboxUrl, owner, ids}`, filled in before the first test. */
export function shopForFile() {
	const shop = {};
	let server;
	beforeAll(async () => {
		server = fork(join(__dirname, "shop-process.mts"), { execArgv: ["--import", "tsx"] });
		const died = once(server, "exit").then(() => Promise.reject(new Error("The test shop did not start")));
		Object.assign(shop, (await Promise.race([once(server, "message"), died]))[0]);
	});
	afterAll(async () => {
		queryClient.clear();
		if (!server.connected) return;
		server.disconnect();
		await once(server, "exit");
	});
	return shop;
}

/** The whole app, opened by a link to `path` as the owner, or with `shop` null as on a new phone. */
export function renderApp(shop, { path = "", link = `hardwarepos://app/${path}`, size = sizes.phone } = {}) {
	Dimensions.set({
		window: { ...size, scale: 2, fontScale: 1 },
		screen: { ...size, scale: 2, fontScale: 1 },
	});
	jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
	useSettings.setState({ serverUrl: shop?.url ?? "" });
	if (shop) startSession(shop.owner);
	else endSession("signedOut");
	return render(<App />);
}
