/** Phones read barcodes with the system's own decoder. */
export async function prepareBarcodeReader(): Promise<void> {}
