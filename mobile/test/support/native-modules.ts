// Stand-ins for the modules that have native code. A test can replace any of them with its own `jest.mock`.
import "react-native-unistyles/mocks";
import "@/tokens/theme";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("react-native-passkeys", () => ({ isSupported: () => true, create: jest.fn(), get: jest.fn() }));
jest.mock("react-native-tcp-socket", () => ({ __esModule: true, default: { createConnection: jest.fn() } }));
jest.mock("react-native-ble-plx", () => ({
	...jest.requireActual("react-native-ble-plx"),
	BleManager: jest.fn(() => ({
		state: async () => "PoweredOff",
		onStateChange: (listener) => {
			setTimeout(() => listener("PoweredOff"));
			return { remove() {} };
		},
		stopDeviceScan: async () => {},
	})),
}));

// Nothing is laid out here, so a list is told that it has room for its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

jest.mock("expo-secure-store", () => {
	const entries = new Map();
	return {
		entries,
		getItemAsync: async (key) => entries.get(key) ?? null,
		deleteItemAsync: async (key) => void entries.delete(key),
		setItemAsync: jest.fn(async (key, value) => {
			if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key");
			if (Buffer.byteLength(value) > 2048) throw new Error("Value over 2048 bytes");
			entries.set(key, value);
		}),
	};
});

jest.mock("expo-sqlite", () => ({
	async openDatabaseAsync() {
		const database = new (require("better-sqlite3"))(":memory:");
		return {
			async prepareAsync(sql) {
				const statement = database.prepare(sql);
				return {
					async executeForRawResultAsync(params) {
						if (!statement.reader) statement.run(...params);
						const rows = statement.reader ? statement.raw().all(...params) : [];
						return { getAllAsync: async () => rows };
					},
					async finalizeAsync() {},
				};
			},
		};
	},
}));

jest.mock("expo/fetch", () => ({
	fetch: (url, { headers, signal }) =>
		new Promise((resolve, reject) => {
			require("node:http")
				.get(url, { headers, signal }, (reply) =>
					resolve({
						ok: reply.statusCode < 300,
						status: reply.statusCode,
						body: require("node:stream").Readable.toWeb(reply),
					}),
				)
				.on("error", reject);
		}),
}));

// React Native's own mock leaves the state a function, and the app would think itself in the background.
require("react-native").AppState.currentState = "active";
