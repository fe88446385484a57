export interface StockTables {
	/** The ids of adjustments and single counts, so that a repeat moves nothing. */
	stockCorrections: { id: string };
	/** The open count. A line is deleted as it is applied. */
	countLines: {
		productId: string;
		seq: number;
		counted: number;
		countedAt: number;
		userId: string;
		/** The product's stock and last movement when it was counted. */
		stockThen: number;
		lastMovementId: number;
	};
}
