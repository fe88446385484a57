const MAX_CHUNK = 128;

interface Chunk<Value> {
	keys: string[];
	values: Value[];
}

/** Values in order of key, then id. They are kept in chunks, so that a change moves a hundred or so. */
export class SortedList<Value> {
	private readonly chunks: Chunk<Value>[] = [{ keys: [], values: [] }];

	constructor(private readonly idOf: (value: Value) => string) {}

	add(key: string, value: Value): void {
		const id = this.idOf(value);
		const chunkAt = this.chunkFor(key, id);
		const chunk = this.chunks[chunkAt] as Chunk<Value>;
		const { keys, values } = chunk;
		const at = this.countUpTo(chunk, key, id);
		keys.splice(at, 0, key);
		values.splice(at, 0, value);
		if (keys.length < MAX_CHUNK) return;
		const part = (from: number): Chunk<Value> => ({
			keys: keys.slice(from, from + MAX_CHUNK / 2),
			values: values.slice(from, from + MAX_CHUNK / 2),
		});
		this.chunks.splice(chunkAt, 1, part(0), part(MAX_CHUNK / 2));
	}

	/** Removes what was added with this key and id. */
	delete(key: string, id: string): void {
		const chunkAt = this.chunkFor(key, id);
		const chunk = this.chunks[chunkAt] as Chunk<Value>;
		const at = this.countUpTo(chunk, key, id) - 1;
		chunk.keys.splice(at, 1);
		chunk.values.splice(at, 1);
		if (chunk.keys.length === 0 && this.chunks.length > 1) this.chunks.splice(chunkAt, 1);
	}

	/** Visits in order the values whose key starts with `prefix`, for as long as `visit` returns true. */
	walk(prefix: string, visit: (value: Value, key: string) => boolean): void {
		const first = this.chunkFor(prefix, "");
		for (let chunkAt = first; chunkAt < this.chunks.length; chunkAt++) {
			const chunk = this.chunks[chunkAt] as Chunk<Value>;
			for (let at = chunkAt === first ? this.countUpTo(chunk, prefix, "") : 0; at < chunk.keys.length; at++) {
				const key = chunk.keys[at] as string;
				if ((prefix !== "" && !key.startsWith(prefix)) || !visit(chunk.values[at] as Value, key)) return;
			}
		}
	}

	private isAfter({ keys, values }: Chunk<Value>, at: number, key: string, id: string): boolean {
		const other = keys[at] as string;
		return other === key ? this.idOf(values[at] as Value) > id : other > key;
	}

	/** The last chunk that does not start after this key and id, or else the first. */
	private chunkFor(key: string, id: string): number {
		let low = 1;
		let high = this.chunks.length;
		while (low < high) {
			const middle = (low + high) >>> 1;
			if (this.isAfter(this.chunks[middle] as Chunk<Value>, 0, key, id)) high = middle;
			else low = middle + 1;
		}
		return low - 1;
	}

	private countUpTo(chunk: Chunk<Value>, key: string, id: string): number {
		let low = 0;
		let high = chunk.keys.length;
		while (low < high) {
			const middle = (low + high) >>> 1;
			if (this.isAfter(chunk, middle, key, id)) high = middle;
			else low = middle + 1;
		}
		return low;
	}
}
