import { PermissionsAndroid, Platform } from "react-native";
import type * as Ble from "react-native-ble-plx";
import { type BluetoothAccess, inChunks, type NearbyPrinter, PrinterFault, within } from "./printerPort";

const CONNECT_MS = 4500;
const STALL_MS = 4000;
/** What cheap printers take in one write, with the 3 bytes that each packet spends on its own header. */
const WANTED_MTU = 185;
const PACKET_HEADER = 3;
/** Unconfirmed writes have no flow control, and a printer drops what overflows its buffer. */
const UNCONFIRMED_PAUSE_MS = 20;
const ANDROID_12 = 31;

/** The data characteristics of common receipt printers, which also offer others that rename or reflash them. */
const KNOWN_CHANNELS = [
	"00002af1-0000-1000-8000-00805f9b34fb",
	"bef8d6c9-9c21-4c9e-b632-bd58c1009f9f",
	"49535343-8841-43f4-a8d4-ecbe34729bb3",
	"0000ff02-0000-1000-8000-00805f9b34fb",
	"0000ffe1-0000-1000-8000-00805f9b34fb",
];
/** Generic Access and the other services that Bluetooth itself defines carry no print data. */
const STANDARD_SERVICE = /^000018[0-5]/;

/** The library's one shared manager. Making it shows iOS's permission dialog, so that waits for the first use. */
function manager(): Ble.BleManager {
	const { BleManager }: typeof Ble = require("react-native-ble-plx");
	return new BleManager();
}

async function androidAllows(): Promise<boolean> {
	const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
	const needed =
		Number(Platform.Version) >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
	const answers = await PermissionsAndroid.requestMultiple(needed);
	return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}

const accessByState: Partial<Record<`${Ble.State}`, BluetoothAccess>> = {
	PoweredOn: "ready",
	PoweredOff: "bluetoothOff",
	Resetting: "bluetoothOff",
	Unauthorized: "bluetoothDenied",
	Unsupported: "bluetoothMissing",
};

export async function bluetoothAccess(): Promise<BluetoothAccess> {
	if (Platform.OS === "android" && !(await androidAllows())) return "bluetoothDenied";
	// iOS says `Unknown` until its dialog is answered.
	return new Promise((resolve) => {
		const subscription = manager().onStateChange((state) => {
			const access = accessByState[state];
			if (!access) return;
			subscription.remove();
			resolve(access);
		}, true);
	});
}

export async function scanForPrinters(
	onFound: (printer: NearbyPrinter) => void,
	signal: AbortSignal,
): Promise<void> {
	try {
		await new Promise<void>((resolve, reject) => {
			signal.addEventListener("abort", () => resolve());
			// Most printers do not advertise their service, so the scan cannot filter by it.
			manager()
				.startDeviceScan(null, null, (error, device) => {
					const name = device?.localName ?? device?.name;
					if (error) reject(error);
					else if (device && name) onFound({ id: device.id, name });
				})
				.catch(reject);
		});
	} catch (error) {
		throw new PrinterFault("scanFailed", error);
	} finally {
		await manager().stopDeviceScan();
	}
}

interface Channel {
	characteristic: Ble.Characteristic;
	chunkBytes: number;
}

async function openChannel(deviceId: string): Promise<Channel> {
	const connected = await manager().connectToDevice(deviceId, {
		requestMTU: WANTED_MTU,
		timeout: CONNECT_MS,
	});
	const device = await connected.discoverAllServicesAndCharacteristics();
	const services = (await device.services()).filter(({ uuid }) => !STANDARD_SERVICE.test(uuid));
	const writable = (await Promise.all(services.map((service) => service.characteristics())))
		.flat()
		.filter((candidate) => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse);
	const characteristic = writable.find(({ uuid }) => KNOWN_CHANNELS.includes(uuid)) ?? writable[0];
	if (!characteristic) throw new PrinterFault("notAPrinter");
	return { characteristic, chunkBytes: Math.min(device.mtu, WANTED_MTU) - PACKET_HEADER };
}

async function writeChunk({ characteristic }: Channel, chunk: Uint8Array): Promise<void> {
	const base64 = btoa(String.fromCharCode(...chunk));
	if (characteristic.isWritableWithResponse) await characteristic.writeWithResponse(base64);
	else {
		await characteristic.writeWithoutResponse(base64);
		await new Promise((resolve) => setTimeout(resolve, UNCONFIRMED_PAUSE_MS));
	}
}

/** Connections stay open between slips, since connecting takes longer than printing. */
const channels = new Map<string, Channel>();

/** Connects, or reconnects after the printer was off or away, and writes in order. No bytes only pairs. */
export async function sendOverBluetooth(deviceId: string, bytes: Uint8Array): Promise<void> {
	const reach = async (): Promise<Channel> => {
		const kept = channels.get(deviceId);
		return kept && (await manager().isDeviceConnected(deviceId)) ? kept : openChannel(deviceId);
	};
	try {
		const channel = await within(CONNECT_MS, "outOfRange", reach());
		channels.set(deviceId, channel);
		for (const chunk of inChunks(bytes, channel.chunkBytes)) {
			await within(STALL_MS, "interrupted", writeChunk(channel, chunk));
		}
	} catch (fault) {
		channels.delete(deviceId);
		// This fails when the link is already down, which is what it is for.
		manager()
			.cancelDeviceConnection(deviceId)
			.catch(() => undefined);
		throw fault;
	}
}
