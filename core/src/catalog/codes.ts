/** Internal codes ignore letter case and nothing else: `0017` and `17` differ. */
export const codeKey = (internalCode: string): string => internalCode.trim().toUpperCase();

/**
 * Scanners report the same UPC or EAN with or without leading zeros, so those lengths compare as 14 digits.
 * The check digit is never tested: shops print their own labels.
 */
export function barcodeKey(barcode: string): string {
	const key = barcode.trim().toUpperCase();
	return /^\d{12,14}$/.test(key) ? key.padStart(14, "0") : key;
}

interface Barcoded {
	barcode: string | null;
	extraBarcodes: readonly string[];
	packs: readonly { barcode: string | null }[];
}

export const barcodesOf = (item: Barcoded): string[] =>
	[item.barcode, ...item.extraBarcodes, ...item.packs.map((pack) => pack.barcode)].filter(
		(code) => code !== null,
	);
