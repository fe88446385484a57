/** Amounts are stored as whole hundred-thousandths and quantities as whole thousandths, so SQL sums are exact. */
export const storeAmount = (amount: number): number => Math.round(amount * 1e5);
export const readAmount = (stored: number): number => stored / 1e5;
export const storeQuantity = (quantity: number): number => Math.round(quantity * 1e3);
export const readQuantity = (stored: number): number => stored / 1e3;

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const storeFlag = (value: boolean): Flag => (value ? 1 : 0);

/** Splits rows so that one statement stays under both databases' limit on parameters. */
export function* inChunks<Row>(rows: readonly Row[], size = 500): Generator<Row[]> {
	for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
