import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";
import type * as Native from "./barcodeReader";

/** expo-camera's decoder would fetch its WebAssembly from a CDN. Our own copy also works with no connection. */
export const prepareBarcodeReader: typeof Native.prepareBarcodeReader = async () => {
	const { prepareZXingModule } = await import("barcode-detector");
	prepareZXingModule({ overrides });
};

const overrides = { locateFile: (): string => wasmUrl };
