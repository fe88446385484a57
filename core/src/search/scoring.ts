import type { MatchedTerm } from "./matching";
import { LAST_POSITION, PLACE_MASK, ROLE_SHIFT, SLOT_SHIFT } from "./postings";
import { Quality } from "./spelling";
import { Role } from "./tokens";

const Points = {
	/** Keeps every match above zero, which means no match. */
	base: 100,
	inOrder: 12,
	reversed: 4,
	/** Two terms that lean on one word of the name. */
	sharedWord: -40,
	eachWordOfName: -2,
};

/** Points for each place in a name, by role and then a little less for each word further on. */
function placePoints(byRole: Partial<Record<Role, number>>): Int16Array {
	return Int16Array.from({ length: PLACE_MASK + 1 }, (_, place) => {
		const role = (place >> ROLE_SHIFT) as Role;
		return Points.base + (byRole[role] ?? 0) - Math.min(place & LAST_POSITION, 8);
	});
}

const anyPlace = placePoints({});
const asDetail = placePoints({ [Role.head]: 26, [Role.with]: -4, [Role.for]: -8, [Role.without]: -40 });
/** By the role of the term in the query. */
const placesFor: Record<Role, Int16Array> = {
	[Role.head]: placePoints({
		[Role.head]: 48,
		[Role.setMember]: 4,
		[Role.with]: -14,
		[Role.for]: -20,
		[Role.without]: -50,
	}),
	[Role.setMember]: placePoints({ [Role.setMember]: 16, [Role.with]: -8, [Role.for]: -12 }),
	[Role.plain]: asDetail,
	[Role.with]: placePoints({ [Role.with]: 6, [Role.without]: -50 }),
	[Role.for]: placePoints({ [Role.for]: 6, [Role.without]: -50 }),
	[Role.without]: placePoints({ [Role.without]: 20 }),
};

export interface Scored {
	count: number;
	slots: Int32Array;
	scores: Int32Array;
}

const NOTHING: Scored = { count: 0, slots: new Int32Array(0), scores: new Int32Array(0) };

/** Working space, reused from one search to the next. A row is a text that may match; a cell is a row's term. */
const space = {
	rowOfSlot: new Int32Array(0),
	slots: new Int32Array(0),
	scores: new Int32Array(0),
	points: new Int32Array(0),
	positions: new Int32Array(0),
};

function reserve(name: keyof typeof space, length: number): Int32Array {
	if (space[name].length < length) space[name] = new Int32Array(Math.ceil(length * 1.25));
	return space[name];
}

const postingCount = ({ matches }: MatchedTerm): number =>
	matches.reduce((total, match) => total + match.postings.length, 0);

/** Fills each cell with the term's best points in that text, and one bit for each position where it matches. */
function fillCells(
	terms: readonly MatchedTerm[],
	openers: readonly MatchedTerm[],
	slotCount: number,
): number {
	const width = terms.length;
	const mostRows = Math.min(
		slotCount,
		openers.reduce((total, term) => total + postingCount(term), 0),
	);
	const rowOfSlot = reserve("rowOfSlot", slotCount);
	const slots = reserve("slots", mostRows);
	const points = reserve("points", mostRows * width).fill(0, 0, mostRows * width);
	const positions = reserve("positions", mostRows * width).fill(0, 0, mostRows * width);
	let rows = 0;
	for (const matched of new Set([...openers, ...terms])) {
		const { term, matches } = matched;
		const column = terms.indexOf(matched);
		const opensRows = openers.includes(matched);
		for (const { postings, quality, carried } of matches) {
			const places = carried || term.value !== null ? anyPlace : placesFor[term.role];
			const worth = carried ? quality + Points.inOrder : quality;
			const bit = carried ? 0 : 1;
			for (let at = 0; at < postings.length; at++) {
				const posting = postings[at] as number;
				const slot = posting >> SLOT_SHIFT;
				let row = rowOfSlot[slot] as number;
				if (row === 0) {
					if (!opensRows) continue;
					slots[rows] = slot;
					row = rowOfSlot[slot] = ++rows;
				}
				const cell = (row - 1) * width + column;
				const earned = worth + (places[posting & PLACE_MASK] as number);
				if (earned > (points[cell] as number)) points[cell] = earned;
				positions[cell] = (positions[cell] as number) | (bit << (posting & LAST_POSITION));
			}
		}
	}
	return rows;
}

/**
 * Among the texts that match one of `openers`, scores those that match the most terms and lack at most `misses`.
 * `lengths` has the number of words in each slot. The result is valid until the next call.
 */
function scoreTexts(
	terms: readonly MatchedTerm[],
	openers: readonly MatchedTerm[],
	misses: number,
	lengths: readonly number[],
): Scored {
	const rows = fillCells(terms, openers, lengths.length);
	const { rowOfSlot, slots, points, positions } = space;
	const scores = reserve("scores", rows);
	const width = terms.length;
	// A size alone is no reason to offer a product to someone who also said what it is.
	const wordColumns =
		terms.reduce((bits, { term }, column) => (term.value === null ? bits | (1 << column) : bits), 0) || -1;
	let mostMatched = width - misses;
	let count = 0;
	for (let row = 0; row < rows; row++) {
		const slot = slots[row] as number;
		rowOfSlot[slot] = 0;
		let score = 0;
		let matched = 0;
		let columns = 0;
		let previous = 0;
		let taken = 0;
		for (let column = 0; column < width; column++) {
			const earned = points[row * width + column] as number;
			if (earned === 0) continue;
			matched++;
			columns |= 1 << column;
			score += earned;
			const here = positions[row * width + column] as number;
			if (here === 0) continue;
			if (here & (previous << 1)) score += Points.inOrder;
			else if (here & (previous >>> 1)) score += Points.reversed;
			if ((here & ~taken) === 0) score += Points.sharedWord;
			if ((here & (here - 1)) === 0) taken |= here;
			previous = here;
		}
		if (matched < mostMatched || (columns & wordColumns) === 0) continue;
		if (matched > mostMatched) count = 0;
		mostMatched = matched;
		slots[count] = slot;
		scores[count++] = score + Points.eachWordOfName * (lengths[slot] as number);
	}
	return { count, slots, scores };
}

/** A text that lacks at most `misses` terms has one of the `misses + 1` rarest. */
function scoreFromRarest(terms: readonly MatchedTerm[], misses: number, lengths: readonly number[]): Scored {
	const rarest = [...terms].sort((a, b) => postingCount(a) - postingCount(b)).slice(0, misses + 1);
	return scoreTexts(terms, rarest, misses, lengths);
}

export const scoreFullMatches = (terms: readonly MatchedTerm[], lengths: readonly number[]): Scored =>
	terms.some(({ matches }) => matches.length === 0) ? NOTHING : scoreFromRarest(terms, 0, lengths);

const isWord = ({ term }: MatchedTerm): boolean => term.value === null;

/** Whether some name starts with the term, which then says what thing is asked for. */
const namesThing = ({ term, matches }: MatchedTerm): boolean =>
	term.role === Role.head &&
	matches.some(
		({ quality, postings }) =>
			quality >= Quality.typo &&
			postings.some((posting) => (posting & PLACE_MASK) >> ROLE_SHIFT === Role.head),
	);

/** For when no text has every term: the thing asked for with the most of the rest, or else the most terms and at least half. */
export function scoreNearest(terms: readonly MatchedTerm[], lengths: readonly number[]): Scored {
	const matched = terms
		.map((each) => ({ ...each, matches: each.matches.concat(each.guesses()) }))
		.filter(({ matches }) => matches.length > 0);
	const thing = matched.find(namesThing);
	if (thing) {
		const sure = { ...thing, matches: thing.matches.filter(({ quality }) => quality > Quality.cutShort) };
		return scoreTexts(
			matched.map((each) => (each === thing ? sure : each)),
			[sure],
			matched.length - 1,
			lengths,
		);
	}
	const spare = matched.length - Math.ceil(terms.length / 2);
	if (spare < 0 || (terms.some(isWord) && !matched.some(isWord))) return NOTHING;
	return scoreFromRarest(matched, spare, lengths);
}
