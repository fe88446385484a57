import { fork } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { printAsync } from "expo-print";
import { PermissionsAndroid, Platform, Share } from "react-native";
import { DocumentActions } from "@/components/printing/DocumentActions";
import { printerPort } from "@/devices/printer";
import { queryClient } from "@/lib/queryClient";
import { useStationery } from "@/services/printing/stationery";
import { usePrinters } from "@/store/printers";
import { useSession } from "@/store/session";
import { useSettings } from "@/store/settings";
import { basketLine, documentOf } from "../../../core/test/receipt-documents";
import { renderApp, shopForFile } from "../support/renderApp";
import { bleBeacon, blePrinter, bleWatch, radio } from "./ble-double";
import { network, openSockets } from "./tcp-double";

jest.mock("react-native-tcp-socket", () => jest.requireActual("react-native-tcp-socket"));
jest.mock("react-native-ble-plx", () => jest.requireActual("react-native-ble-plx"));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

const shop = shopForFile();
let sandbox;
let standIn;
beforeAll(async () => {
	sandbox = fork(join(__dirname, "sandbox-process.mts"), { execArgv: ["--import", "tsx"] });
	[standIn] = await once(sandbox, "message");
});
afterAll(() => sandbox.disconnect());

const patience = { timeout: 30_000 };
const ADDRESS = "192.168.1.50:9100";
const counter = {
	id: "1",
	name: "Caja",
	kind: "ethernet",
	address: "192.168.1.50",
	port: 9100,
	templateId: "",
	paper: "80mm",
	hasDrawer: true,
	automatic: false,
};

const press = async (name, role = "button") =>
	fireEvent.press(await screen.findByRole(role, { name }, patience));
const shows = (text) => screen.findByText(text, {}, patience);
const prints = async () => (await axios.get(`${standIn.url}/prints`)).data.items;
const switchPrinter = (mode) => axios.put(`${standIn.url}/printer`, { mode });

/** The newest paper at the stand-in printer, once one more than before has been cut. */
async function printedBy(action) {
	const cut = async () => (await prints()).filter(({ commands }) => commands.includes("cut"));
	const before = (await cut()).length;
	await action();
	await waitFor(async () => expect([(await cut()).length, openSockets()]).toEqual([before + 1, 0]), patience);
	return (await cut())[0];
}

function allowBluetooth(allowed) {
	radio.state = allowed || Platform.OS === "android" ? "PoweredOn" : "Unauthorized";
	jest
		.spyOn(PermissionsAndroid, "requestMultiple")
		.mockImplementation(async (asked) =>
			Object.fromEntries(asked.map((name) => [name, allowed ? "granted" : "denied"])),
		);
}

beforeEach(() => {
	const report = console.error;
	// Replies come from real sockets, whenever they arrive.
	jest
		.spyOn(console, "error")
		.mockImplementation((...words) => String(words[0]).includes("act(") || report(...words));
	usePrinters.setState({ printers: [], bluetoothDenied: false });
	network.set(ADDRESS, standIn.printerPort);
	allowBluetooth(true);
});
afterEach(() => jest.mocked(console.error).mockRestore());

test("check 10: a test print to 192.168.1.50:9100 receives the 80 mm template, and a failed one can be retried", async () => {
	renderApp(shop, { path: "settings/printers" });
	await press("Agregar impresora");
	fireEvent.changeText(screen.getByLabelText("Dirección IP y puerto"), "192.168.1:9100");
	await press("Guardar");
	await shows(/Escriba la dirección IP y el puerto/);
	fireEvent.changeText(screen.getByLabelText("Dirección IP y puerto"), ADDRESS);
	await press("Guardar");
	await shows(`${ADDRESS} · Rollo de 80 mm`);

	const paper = await printedBy(() => press("Imprimir prueba"));
	expect(paper.lines).toContain("-".repeat(48));
	expect(paper.lines.map((line) => line.trim())).toEqual(
		expect.arrayContaining([
			"El Tornillo",
			"*** PRUEBA DE IMPRESIÓN ***",
			'Codo para cañería ½"',
			"¡Gracias por su compra!",
		]),
	);
	expect(paper.commands).not.toContain("pulse");

	await switchPrinter("off");
	await press("Imprimir prueba");
	await shows(/La impresora no responde/);
	await switchPrinter("drop");
	await press("Reintentar");
	await shows(/Se perdió la conexión con la impresora/);
	await switchPrinter("up");
	await printedBy(() => press("Reintentar"));
	expect(screen.queryByText(/No se pudo imprimir/)).toBeNull();
});

describe("a network printer", () => {
	const slip = Uint8Array.from({ length: 9000 }, (_, place) => 32 + (place % 90));
	const outcome = () =>
		printerPort.sendBytes(counter, slip).then(
			() => "printed",
			(fault) => fault.reason,
		);

	/** Answers each question about its status with the next reply, and resets the connection when it has none. */
	async function talkTo(...replies) {
		let received = 0;
		const server = createServer((socket) =>
			socket.on("data", (data) => {
				received += data.length;
				if (!data.includes(Buffer.of(0x10, 0x04, 0x02))) return;
				if (replies.length > 0) socket.write(Buffer.from(replies.shift()));
				else socket.resetAndDestroy();
			}),
		).listen(0, "127.0.0.1");
		await once(server, "listening");
		network.set(ADDRESS, server.address().port);
		const result = await outcome();
		await new Promise((resolve) => server.close(resolve));
		return [result, received > slip.length];
	}

	test("gets the slip only when it is ready, and is believed only when it answers afterwards", async () => {
		expect(await talkTo([0x12], [0x12])).toEqual(["printed", true]);
		expect(await talkTo([0x32])).toEqual(["noPaper", false]);
		expect(await talkTo([0x16])).toEqual(["coverOpen", false]);
		expect(await talkTo("HTTP/1.1 400 Bad Request\r\n")).toEqual(["notAPrinter", false]);
		expect(await talkTo([0x12], [0x32])).toEqual(["noPaper", true]);
		expect(await talkTo([0x12])).toEqual(["interrupted", true]);
	});

	test("that never answers is given up on within 5 s", async () => {
		network.clear();
		jest.useFakeTimers();
		const settled = jest.fn();
		outcome().then(settled);
		await jest.advanceTimersByTimeAsync(5000);
		jest.useRealTimers();
		expect(settled).toHaveBeenCalledWith("unreachable");
	});
});

test("a Bluetooth printer is found, paired, written to in pieces, reconnected, and hidden without the permission", async () => {
	const printer = blePrinter();
	Object.assign(radio, { devices: [bleWatch(), bleBeacon(), printer], connections: 0 });
	const printsWhole = async (button) => {
		printer.received.length = 0;
		await press(button);
		await waitFor(
			() => expect(Buffer.concat(printer.received).toString("latin1")).toMatch(/^.@.*PRUEBA.*.V.\n$/s),
			patience,
		);
		await waitFor(() => expect(queryClient.isMutating()).toBe(0), patience);
	};
	renderApp(shop, { path: "settings/printers" });
	await press("Agregar impresora");
	allowBluetooth(false);
	await press("Bluetooth", "radio");
	await shows(/no tiene permiso para usar Bluetooth/);
	allowBluetooth(true);
	await press("Reintentar");
	await press("Reloj");
	await shows(/no es una impresora de recibos/);
	expect(radio.scanning).toBe(false);
	await press("MTP-II");
	await shows("Impresora emparejada");
	await press("Guardar");

	await printsWhole("Imprimir prueba");
	expect(radio.connections).toBe(2);
	printer.dropsAfterBytes = 200;
	await press("Imprimir prueba");
	await shows(/Se perdió la conexión/);
	printer.inRange = false;
	await press("Reintentar");
	await shows(/encendida, cerca/);
	printer.inRange = true;
	await printsWhole("Reintentar");
	printer.connected = false;
	await printsWhole("Imprimir prueba");
	expect(radio.connections).toBe(4);

	radio.state = "PoweredOff";
	await press("Imprimir prueba");
	await shows(/El Bluetooth está apagado/);
	allowBluetooth(false);
	await press("Reintentar");
	await shows("Las impresoras Bluetooth están ocultas");
	expect(screen.queryByText("MTP-II")).toBeNull();
});

test("a Bluetooth printer that confirms nothing gets pieces as large as it agreed to", async () => {
	const printer = blePrinter({ confirms: false, largestMtu: 103 });
	radio.devices = [printer];
	const bytes = Uint8Array.from({ length: 256 }, (_, place) => place);
	await printerPort.sendBytes({ kind: "bluetooth", address: printer.id, port: null }, bytes);
	expect(printer.received.map((piece) => piece.length)).toEqual([100, 100, 56]);
	expect([...Buffer.concat(printer.received)]).toEqual([...bytes]);
});

test("a sale in the queue prints by itself with no server, once as the original, and is shared as text", async () => {
	useStationery.setState({ templates: [] });
	const app = renderApp(shop, { path: "settings/language" });
	await waitFor(() => expect(useStationery.getState().templates).not.toEqual([]), patience);
	app.unmount();
	useSettings.setState({ serverUrl: "http://127.0.0.1:1" });
	usePrinters.setState({ printers: [{ ...counter, automatic: true }] });
	const sale = documentOf([basketLine("Clavo", 1000)], {
		consecutive: "P-0B0E7C1E",
		key: null,
		status: "contingency",
		payments: [{ method: "cash", amount: 1130 }],
	});
	const link = `${useSession.getState().company.publicUrl}/r/${sale.id}`;

	const original = await printedBy(() =>
		render(
			<QueryClientProvider client={queryClient}>
				<DocumentActions document={sale} />
			</QueryClientProvider>,
		),
	);
	expect(original).toMatchObject({ qr: [link], commands: expect.arrayContaining(["pulse"]) });
	expect(original.lines.join()).toMatch(
		/CONTINGENCIA.*Número provisional: P-0B0E7C1E.*Gracias por su compra/,
	);
	expect(original.lines.join()).not.toContain("COPIA");
	await waitFor(() => expect(queryClient.isMutating()).toBe(0), patience);
	const again = await printedBy(() => press("Imprimir"));
	expect(again.lines.join()).toContain("COPIA");
	expect(again.commands).not.toContain("pulse");

	await waitFor(
		() => expect(screen.getByRole("button", { name: "Elegir impresora o papel" })).toBeEnabled(),
		patience,
	);
	await press("Elegir impresora o papel");
	await press(/^Hoja A4/);
	await waitFor(() =>
		expect(printAsync).toHaveBeenCalledWith(
			expect.objectContaining({ width: 595, html: expect.stringContaining("Clavo") }),
		),
	);

	const shared = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
	await press("Compartir");
	await waitFor(() => expect(shared).toHaveBeenCalledWith({ message: expect.stringContaining(link) }));
});
