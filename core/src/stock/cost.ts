import { decimal, r5, sum } from "../money";

interface Goods {
	qty: number;
	unitCost: number;
}

export const valueAtCost = ({ qty, unitCost }: Goods): number => r5(decimal(qty).times(unitCost));

export const totalAtCost = (lines: readonly Goods[]): number => sum(lines.map(valueAtCost));

/** The moving average once `bought` arrives. With nothing on hand, the purchase sets the cost. */
export function averageCost(onHand: Goods, bought: Goods): number {
	if (onHand.qty <= 0) return bought.unitCost;
	const value = decimal(onHand.qty).times(onHand.unitCost).plus(decimal(bought.qty).times(bought.unitCost));
	return r5(value.div(sum([onHand.qty, bought.qty])));
}
