import { inflateSync } from "node:zlib";
import type { PrintLogo, Raster } from "@pos/core/api/printing";
import { Refusal } from "@pos/core/refusal";
import { imageMeta } from "image-meta";
import { Jimp } from "jimp";

/** A small file can unpack to gigabytes. A phone's photograph has 12 to 50 million. */
const MAX_PIXELS = 52_000_000;
/** Four channels of 16 bits, and a byte that starts each row. */
const MAX_BYTES_A_PIXEL = 9;

type Box = { w: number; h: number };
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

/** Throws if a PNG's data unpacks to more than its pixels can need. The decoder sets no such bound when it is interlaced. */
function assertDataFits(png: Buffer, pixels: number): void {
	const data: Buffer[] = [];
	for (let at = 8; at + 8 <= png.length; at += 12 + png.readUInt32BE(at)) {
		if (png.toString("latin1", at + 4, at + 8) === "IDAT")
			data.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)));
	}
	inflateSync(Buffer.concat(data), { maxOutputLength: MAX_BYTES_A_PIXEL * pixels });
}

/** A sliver of a picture still keeps one dot across. */
function sizeWithin({ width, height }: { width: number; height: number }, box: Box): Box {
	const scale = Math.min(box.w / width, box.h / height);
	return { w: Math.max(1, Math.round(width * scale)), h: Math.max(1, Math.round(height * scale)) };
}

async function redraw(file: Buffer): Promise<PrintLogo> {
	const { type, width = 0, height = 0 } = imageMeta(file);
	if (width * height > MAX_PIXELS)
		throw new Refusal("image_too_large", { field: "logo", megapixels: MAX_PIXELS / 1e6 });
	if (type === "png") assertDataFits(file, width * height);
	const picture = await Jimp.fromBuffer(file, { "image/jpeg": { maxMemoryUsageInMB: 1024 } });
	const onWhite = new Jimp({ width: picture.width, height: picture.height, color: WHITE })
		.composite(picture)
		.resize(sizeWithin(picture, PAGE_BOX));
	const dataUrl = await onWhite.getBase64("image/jpeg", { quality: 92 });
	return { dataUrl, raster: toRaster(onWhite.resize(sizeWithin(onWhite, ROLL_BOX)).greyscale().bitmap) };
}

/** Redraws an uploaded picture for pages and rolls, so that neither meets the file itself. */
export const prepareLogo = (file: Uint8Array): Promise<PrintLogo> =>
	redraw(Buffer.from(file)).catch((error: unknown) => {
		throw error instanceof Refusal ? error : new Refusal("unreadable_image", { field: "logo" });
	});
