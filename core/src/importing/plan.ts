import type { ImportLayout, ImportReport, ImportSample } from "../api/importing";
import type { NewProduct, Product, ProductChanges } from "../api/products";
import { barcodeKey, barcodesOf, codeKey } from "../catalog/codes";
import { difference } from "../money";
import { changesOf, DEFAULT_TAX_RATE, withoutBarcodes } from "./changes";
import { columnName } from "./layout";
import { addProblem, noProblems } from "./problems";
import type { ProductRow } from "./rows";

const SAMPLE_SIZE = 8;

/** `countedMore` is how far a counted quantity is above the stock; null when nothing was counted. */
export type ImportStep = { row: number } & (
	| { create: NewProduct }
	| { id: string; changes: ProductChanges; countedMore: number | null }
);

type Counts = Pick<
	ImportReport,
	"created" | "updated" | "unchanged" | "skipped" | "withoutCabys" | "withoutPrice"
>;

/** Compares a file's rows with the catalogue and decides every write before any is made. A preview stops here. */
export class ImportPlan {
	readonly steps: ImportStep[] = [];
	readonly sample: ImportSample[] = [];
	readonly problems = noProblems();
	readonly counts: Counts = {
		created: 0,
		updated: 0,
		unchanged: 0,
		skipped: 0,
		withoutCabys: 0,
		withoutPrice: 0,
	};
	private readonly byCode = new Map<string, Product>();
	private readonly barcodeHolders = new Map<string, Product>();
	private readonly barcodeRows = new Map<string, number>();

	constructor(
		private readonly layout: ImportLayout,
		private readonly stockIsCount: boolean,
	) {}

	/** Call it for the whole catalogue before the first row. */
	know(product: Product): void {
		this.byCode.set(codeKey(product.internalCode), product);
		for (const barcode of barcodesOf(product)) this.barcodeHolders.set(barcodeKey(barcode), product);
	}

	add({ row, values }: ProductRow): void {
		const { internalCode, stock } = values;
		const product = this.byCode.get(codeKey(internalCode));
		const name = values.name ?? product?.name;
		if (name === undefined) {
			const column = columnName(this.layout, "name");
			addProblem(this.problems, {
				row,
				column,
				outcome: "rowSkipped",
				code: "row_without_name",
				details: { internalCode },
			});
			this.counts.skipped++;
			return;
		}
		const usable = withoutBarcodes(values, (barcode) => !this.claim(barcode, row, product));
		const changes = changesOf(usable, product, this.layout.pricesIncludeTax);
		const after = product ? { ...product, ...changes } : changes;
		const stated = after.isService || (product && !this.stockIsCount) ? undefined : stock;
		if (product) {
			const countedMore = stated === undefined ? null : difference(stated, product.stock);
			this.counts.updated++;
			const isEdited = Object.keys(changes).length > 0;
			if (!isEdited && !countedMore) this.counts.unchanged++;
			// A count that matches is recorded too: an earlier offline sale that syncs later must not be taken off again.
			if (isEdited || countedMore !== null) this.steps.push({ row, id: product.id, changes, countedMore });
		} else {
			this.counts.created++;
			this.steps.push({ row, create: { internalCode, name, stock: stated, ...changes } });
		}
		if (!after.cabys) this.counts.withoutCabys++;
		if (!after.price && !after.openPrice) this.counts.withoutPrice++;
		if (this.sample.length === SAMPLE_SIZE) return;
		const {
			barcode = null,
			cabys = null,
			unit = "Unid",
			unitLabel = null,
			price = 0,
			taxRatePct = DEFAULT_TAX_RATE,
		} = after;
		this.sample.push({
			row,
			isNew: !product,
			internalCode,
			name,
			barcode,
			cabys,
			unit,
			unitLabel,
			price,
			taxRatePct,
			stock: stated ?? product?.stock ?? 0,
		});
	}

	/** Call it after the last row. It lets go of the catalogue, whose products the writes are about to replace. */
	finish(): void {
		for (const known of [this.byCode, this.barcodeHolders, this.barcodeRows]) known.clear();
	}

	/** A barcode stays with the product that has it, or else goes to the first row that names it. */
	private claim(barcode: string, row: number, product: Product | undefined): boolean {
		const key = barcodeKey(barcode);
		const holder = this.barcodeHolders.get(key);
		const firstRow = this.barcodeRows.get(key);
		const isAnothers = holder !== undefined && holder !== product;
		if (!isAnothers && firstRow === undefined) {
			this.barcodeRows.set(key, row);
			return true;
		}
		addProblem(this.problems, {
			row,
			column: columnName(this.layout, "barcode"),
			outcome: "cellSkipped",
			...(isAnothers
				? { code: "duplicate_barcode", details: { barcode, name: holder.name } }
				: { code: "repeated_barcode", details: { value: barcode, firstRow } }),
		});
		return false;
	}
}
