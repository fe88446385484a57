import type { Role } from "./tokens";

/**
 * A posting is one use of a word, packed in a small integer: the text's slot, the word's role (3 bits) and its
 * position (5 bits). A word's postings are kept in rising order.
 */
export const SLOT_SHIFT = 8;
export const ROLE_SHIFT = 5;
export const LAST_POSITION = 31;
export const PLACE_MASK = 255;

export const postingOf = (slot: number, role: Role, position: number): number =>
	(slot << SLOT_SHIFT) | (role << ROLE_SHIFT) | Math.min(position, LAST_POSITION);

/** The first index whose posting is not below `target`. */
function lowerBound(postings: readonly number[], target: number): number {
	let low = 0;
	let high = postings.length;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if ((postings[middle] as number) < target) low = middle + 1;
		else high = middle;
	}
	return low;
}

export function addPosting(postings: number[], posting: number): void {
	if (postings.length === 0 || (postings[postings.length - 1] as number) <= posting) postings.push(posting);
	else postings.splice(lowerBound(postings, posting), 0, posting);
}

export function deletePosting(postings: number[], posting: number): void {
	postings.splice(lowerBound(postings, posting), 1);
}

/** The postings of `first` that one of `second` follows, at most `reach` words on. It walks the shorter list. */
export function followedBy(first: readonly number[], second: readonly number[], reach: number): number[] {
	const forwards = first.length <= second.length;
	const [walked, searched] = forwards ? [first, second] : [second, first];
	const found: number[] = [];
	for (const posting of walked) {
		const slot = posting >> SLOT_SHIFT;
		for (let at = lowerBound(searched, slot << SLOT_SHIFT); at < searched.length; at++) {
			const other = searched[at] as number;
			if (other >> SLOT_SHIFT !== slot) break;
			const distance = ((other & LAST_POSITION) - (posting & LAST_POSITION)) * (forwards ? 1 : -1);
			if (distance > 0 && distance <= reach) found.push(forwards ? posting : other);
		}
	}
	return forwards ? found : found.sort((a, b) => a - b);
}
