import type { PrintLogo, Raster } from "@pos/core/api/printing";
import { imageMeta } from "image-meta";
import { Jimp } from "jimp";

/** A small file can unpack to gigabytes. A phone's photograph has 12 to 50 million. */
const MAX_PIXELS = 52_000_000;
const PAGE_BOX = { w: 640, h: 280 };
/** 40 by 20 mm at a printer's 8 dots a millimetre: fits both rolls, and crosses Bluetooth in seconds. */
const ROLL_BOX = { w: 320, h: 160 };
const WHITE = 0xffffffff;

/** Tones outside these print solid, so that lettering stays sharp and a near-white ground stays clean. */
const SOLID_BLACK = 110;
const SOLID_WHITE = 235;
// biome-ignore format: a matrix
const HALFTONE = [
	0, 8, 2, 10,
	12, 4, 14, 6,
	3, 11, 1, 9,
	15, 7, 13, 5,
];

function toRaster(grey: { width: number; height: number; data: Buffer }): Raster {
	const rowBytes = Math.ceil(grey.width / 8);
	const bits = Buffer.alloc(rowBytes * grey.height);
	for (let y = 0; y < grey.height; y++) {
		for (let x = 0; x < grey.width; x++) {
			const step = HALFTONE[(y % 4) * 4 + (x % 4)] ?? 0;
			const threshold = SOLID_BLACK + ((SOLID_WHITE - SOLID_BLACK) * step) / 15;
			const at = y * rowBytes + (x >> 3);
			if (grey.data.readUInt8((y * grey.width + x) * 4) < threshold) {
				bits[at] = bits.readUInt8(at) | (0x80 >> (x & 7));
			}
		}
	}
	return { width: rowBytes * 8, height: grey.height, bits: bits.toString("base64") };
}

/** Redraws an uploaded picture for pages and rolls, so that neither meets the file itself. Throws if it is unreadable. */
export async function prepareLogo(file: Uint8Array): Promise<PrintLogo> {
	const { width = 0, height = 0 } = imageMeta(file);
	if (width * height > MAX_PIXELS) throw new Error(`The logo has ${width} × ${height} pixels.`);
	const picture = await Jimp.fromBuffer(Buffer.from(file), { "image/jpeg": { maxMemoryUsageInMB: 1024 } });
	const onWhite = new Jimp({ width: picture.width, height: picture.height, color: WHITE })
		.composite(picture)
		.scaleToFit(PAGE_BOX);
	const dataUrl = await onWhite.getBase64("image/jpeg", { quality: 92 });
	return { dataUrl, raster: toRaster(onWhite.scaleToFit(ROLL_BOX).greyscale().bitmap) };
}
