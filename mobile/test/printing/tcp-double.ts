// The native half of react-native-tcp-socket, after its Android source. The library's own JavaScript runs on top.
import { connect } from "node:net";
import { DeviceEventEmitter, NativeModules } from "react-native";

/** Which loopback port answers for an address. Any other address is silent, and nothing is ever sent to it. */
export const network = new Map<string, number>();

const sockets = new Map();
const emit = (event, id, more = {}) => DeviceEventEmitter.emit(event, { id, ...more });

NativeModules.TcpSockets = {
	addListener() {},
	removeListeners() {},
	connect(id, host, port) {
		const loopbackPort = network.get(`${host}:${port}`);
		if (!loopbackPort) return;
		const socket = connect({ host: "127.0.0.1", port: loopbackPort, allowHalfOpen: true })
			.on("connect", () => emit("connect", id, { connection: {} }))
			.on("data", (data) => emit("data", id, { data: data.toString("base64") }))
			.on("end", () => emit("end", id))
			.on("error", (error) => emit("error", id, { error: error.message }));
		sockets.set(id, socket);
	},
	write(id, base64, msgId) {
		sockets.get(id).write(base64, "base64", (error) => emit("written", id, { msgId, err: error?.message }));
	},
	end(id) {
		const socket = sockets.get(id);
		if (!sockets.delete(id)) return;
		socket.destroySoon();
		setImmediate(() => emit("close", id));
	},
	destroy: (id) => NativeModules.TcpSockets.end(id),
};

export const openSockets = () => sockets.size;
