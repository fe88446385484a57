import { fillPath } from "@pos/core/api/route";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { queryClient } from "@/lib/queryClient";
import { modules, settingsSections } from "@/navigation/modules";
import { screens } from "@/navigation/registry";
import { useSettings } from "@/store/settings";
import { renderApp, shopForFile, sizes } from "./support/renderApp";

const shop = shopForFile();

let complaints;
beforeEach(() => {
	complaints = [];
	jest.spyOn(console, "error").mockImplementation((...words) => {
		// Replies come from a real server, whenever it sends them.
		if (!String(words[0]).includes("act(")) complaints.push(words.join(" ").slice(0, 400));
	});
});
afterEach(() => expect(complaints).toEqual([]));

/** A phone crashes on text outside a `Text`; a browser shows it. */
const looseText = (node) =>
	(node.children ?? []).flatMap((child) => {
		if (typeof child !== "string") return looseText(child);
		return /text|tspan/i.test(node.type) ? [] : [child];
	});

describe.each(Object.keys(sizes))("on a %s", (size) => {
	test.each(Object.entries(screens))("%s shows the shop's data", async (name, { path }) => {
		renderApp(shop, { path: fillPath(path, shop.ids), size: sizes[size] });
		await screen.findByTestId(
			name === "Settings" && size === "tablet" ? "screen-CompanySettings" : `screen-${name}`,
		);
		await waitFor(() => expect(queryClient.isFetching()).toBe(0));
		expect(screen.queryByText(/Esta pantalla falló|No se pudo cargar/)).toBeNull();
		expect(looseText({ type: "root", children: [screen.toJSON()].flat() })).toEqual([]);
	});
});

test("a menu offers a screen to exactly the roles that may open it", () => {
	for (const entry of [...modules, ...settingsSections]) {
		expect([entry.screen, entry.permission]).toEqual([entry.screen, screens[entry.screen].permission]);
	}
});

test("a new phone takes its server from a link only once the user agrees, then signs in", async () => {
	renderApp(null, { link: `hardwarepos://connect?server=${encodeURIComponent(shop.url)}` });
	const agree = await screen.findByRole("button", { name: "Conectar" });
	expect(useSettings.getState().serverUrl).toBe("");
	fireEvent.press(agree);
	await screen.findByDisplayValue(shop.url);

	fireEvent.changeText(screen.getByLabelText("Correo electrónico"), shop.owner.user.email);
	const mails = async () =>
		(await axios.get(`${shop.sandboxUrl}/mail?to=${shop.owner.user.email}`)).data.items;
	const before = (await mails()).length;
	fireEvent.press(screen.getByRole("button", { name: "Enviar código" }));
	await waitFor(async () => expect(await mails()).toHaveLength(before + 1));
	fireEvent.changeText(
		await screen.findByLabelText("Código de 6 dígitos"),
		/\b\d{6}\b/.exec((await mails())[0].text)[0],
	);
	fireEvent.press(screen.getByRole("button", { name: "Ingresar" }));
	expect(await screen.findByRole("tab", { name: "Vender" })).toBeOnTheScreen();
});

test("a server address that is no address is refused beside its field", async () => {
	renderApp(null);
	fireEvent.changeText(screen.getByLabelText("Dirección del servidor"), "mi tienda");
	fireEvent.press(screen.getByRole("button", { name: "Enviar código" }));
	expect(await screen.findByText(/Escriba una dirección como/)).toBeOnTheScreen();
});
