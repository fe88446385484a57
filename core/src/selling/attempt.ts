import { Refusal } from "../refusal";

/** Gives a rule's refusal as a value, for a till that shows it while the cashier is still typing. */
export function attempt<Result>(rule: () => Result): Result | Refusal {
	try {
		return rule();
	} catch (error) {
		if (error instanceof Refusal) return error;
		throw error;
	}
}
