import type { Environment } from "@pos/core/api/company";
import type { PaymentMethod } from "@pos/core/api/documents";

/** Running sums by day, with tax and in the company's currency, so that Welcome never reads the documents. */
export interface StatsTables {
	dailySales: {
		env: Environment;
		day: string;
		userId: string;
		method: PaymentMethod | "credit";
		amount: number;
		/** Tickets and invoices, each counted under its first payment. */
		sales: number;
	};
	dailyProducts: { env: Environment; day: string; productId: string; qty: number; amount: number };
}
