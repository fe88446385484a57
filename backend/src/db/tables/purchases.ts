import type { Generated } from "kysely";

export interface PurchasesTables {
	purchases: {
		seq: Generated<number>;
		id: string;
		supplierId: string;
		date: string;
		reference: string | null;
		lineCount: number;
		total: number;
		userId: string;
		createdAt: number;
		reversedAt: number | null;
		reversedBy: string | null;
		reversalReason: string | null;
	};
	purchaseLines: {
		id: Generated<number>;
		purchaseId: string;
		productId: string;
		qty: number;
		unitCost: number;
		/** What this line was averaged into. Reversing an earlier purchase corrects both. */
		stockBefore: number;
		costBefore: number;
	};
}
