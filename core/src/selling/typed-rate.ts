import { formatQuantity } from "../format";
import { Refusal } from "../refusal";

const [MIN_RATE, MAX_RATE] = [300, 1000];

/** A made-up rate is a discount by another name, so one that nothing confirms must at least be believable. */
export const typedRateObstacle = (usdToCrc: number): Refusal | null =>
	usdToCrc >= MIN_RATE && usdToCrc <= MAX_RATE
		? null
		: new Refusal("rate_out_of_range", {
				field: "usdToCrc",
				min: formatQuantity(MIN_RATE),
				max: formatQuantity(MAX_RATE),
			});
