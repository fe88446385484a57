export interface Sortable {
	key: string;
	id: string;
}

const MAX_CHUNK = 256;

/** The first index from which `isBefore` is false. */
export function lowerBound<Entry>(sorted: readonly Entry[], isBefore: (entry: Entry) => boolean): number {
	let low = 0;
	let high = sorted.length;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if (isBefore(sorted[middle] as Entry)) low = middle + 1;
		else high = middle;
	}
	return low;
}

/** Entries in order of key, then id. They are kept in chunks, so a change moves a few hundred at most. */
export class SortedList<Entry extends Sortable> {
	private readonly chunks: Entry[][] = [[]];

	add(entry: Entry): void {
		const { chunk, chunkAt, at } = this.locate(entry);
		chunk.splice(at, 0, entry);
		if (chunk.length > MAX_CHUNK) this.chunks.splice(chunkAt + 1, 0, chunk.splice(MAX_CHUNK / 2));
	}

	/** Removes an entry that was added. */
	delete(entry: Sortable): void {
		const { chunk, chunkAt, at } = this.locate(entry);
		chunk.splice(at, 1);
		if (chunk.length === 0 && this.chunks.length > 1) this.chunks.splice(chunkAt, 1);
	}

	/** Visits in order the entries whose key starts with `prefix`, for as long as `visit` returns true. */
	walk(prefix: string, visit: (entry: Entry) => boolean): void {
		const start = this.locate({ key: prefix, id: "" });
		for (let chunkAt = start.chunkAt; chunkAt < this.chunks.length; chunkAt++) {
			const chunk = this.chunks[chunkAt] as Entry[];
			for (let at = chunkAt === start.chunkAt ? start.at : 0; at < chunk.length; at++) {
				const entry = chunk[at] as Entry;
				if ((prefix !== "" && !entry.key.startsWith(prefix)) || !visit(entry)) return;
			}
		}
	}

	private locate({ key, id }: Sortable): { chunk: Entry[]; chunkAt: number; at: number } {
		const isBefore = (entry: Entry): boolean => entry.key < key || (entry.key === key && entry.id < id);
		const last = this.chunks[this.chunks.length - 1];
		const chunkAt = lowerBound(
			this.chunks,
			(chunk) => chunk !== last && isBefore(chunk[chunk.length - 1] as Entry),
		);
		const chunk = this.chunks[chunkAt] as Entry[];
		return { chunk, chunkAt, at: lowerBound(chunk, isBefore) };
	}
}
