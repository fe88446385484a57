// The native half of react-native-ble-plx, after the interface in its BleModule.js. The library's own JavaScript runs on top.
import { DeviceEventEmitter, NativeModules } from "react-native";

const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const failure = (errorCode) => new Error(JSON.stringify({ errorCode }));
const [CONNECTION_FAILED, DISCONNECTED, NOT_CONNECTED] = [200, 201, 205];

const writable = (id, short, confirms = true) => ({
	id,
	uuid: uuid(short),
	isWritableWithResponse: confirms,
	isWritableWithoutResponse: !confirms,
});
const genericAccess = { id: 1, uuid: uuid("1800"), characteristics: [writable(10, "2a00")] };
const DATA_CHANNEL = 30;

const device = (id, name, services, more = {}) => ({
	id,
	name,
	services,
	inRange: true,
	connected: false,
	largestMtu: 23,
	dropsAfterBytes: Number.POSITIVE_INFINITY,
	received: [],
	...more,
});

/** A printer whose name and settings can also be written, ahead of its data channel. */
export const blePrinter = ({ confirms = true, ...more } = {}) =>
	device(
		"AA:01",
		"MTP-II",
		[
			genericAccess,
			{ id: 2, uuid: uuid("fee7"), characteristics: [writable(20, "fec7")] },
			{ id: 3, uuid: uuid("18f0"), characteristics: [writable(DATA_CHANNEL, "2af1", confirms)] },
		],
		more,
	);
export const bleWatch = () => device("AA:02", "Reloj", [genericAccess]);
export const bleBeacon = () => device("AA:03", null, []);

export const radio = { state: "PoweredOn", scanning: false, devices: [], connections: 0 };

const named = (id) => radio.devices.find((candidate) => candidate.id === id);
const described = ({ id, name, mtu = 23 }) => ({ id, name, mtu });
let linked;
let writing = false;

NativeModules.BlePlx = {
	ScanEvent: "ScanEvent",
	StateChangeEvent: "StateChangeEvent",
	addListener() {},
	removeListeners() {},
	createClient() {},
	// As on iOS, the state is unknown at first and then announced.
	async state() {
		setTimeout(() => DeviceEventEmitter.emit("StateChangeEvent", radio.state));
		return "Unknown";
	},
	async startDeviceScan() {
		radio.scanning = true;
		for (const seen of [...radio.devices, ...radio.devices])
			DeviceEventEmitter.emit("ScanEvent", [null, described(seen)]);
	},
	async stopDeviceScan() {
		radio.scanning = false;
	},
	isDeviceConnected: async (id) => named(id).connected,
	async connectToDevice(id, { requestMTU }) {
		linked = named(id);
		if (!linked.inRange) throw failure(CONNECTION_FAILED);
		radio.connections++;
		return described(
			Object.assign(linked, { connected: true, mtu: Math.min(requestMTU, linked.largestMtu) }),
		);
	},
	async cancelDeviceConnection(id) {
		if (!named(id).connected) throw failure(NOT_CONNECTED);
		return described(Object.assign(named(id), { connected: false }));
	},
	discoverAllServicesAndCharacteristicsForDevice: async (id) => described(named(id)),
	servicesForDevice: async (id) =>
		named(id).services.map((service) => ({ id: service.id, uuid: service.uuid })),
	characteristicsForService: async (id) =>
		linked.services.find((service) => service.id === id).characteristics,
	async writeCharacteristic(id, base64, withResponse) {
		const channel = linked.services
			.flatMap((service) => service.characteristics)
			.find((found) => found.id === id);
		const bytes = Buffer.from(base64, "base64");
		if (
			writing ||
			id !== DATA_CHANNEL ||
			bytes.length > linked.mtu - 3 ||
			withResponse !== channel.isWritableWithResponse
		) {
			throw new Error("A write that a printer would not take");
		}
		linked.dropsAfterBytes -= bytes.length;
		if (linked.dropsAfterBytes < 0)
			Object.assign(linked, { connected: false, dropsAfterBytes: Number.POSITIVE_INFINITY });
		if (!linked.connected) throw failure(DISCONNECTED);
		writing = true;
		await new Promise(setImmediate);
		writing = false;
		linked.received.push(bytes);
		return channel;
	},
};
