/** A map that forgets its oldest entries once their weights add up past a limit, so memory stays bounded. */
export class Recent<Value> {
	private readonly entries = new Map<string, { value: Value; weight: number }>();
	private weight = 0;

	constructor(private readonly limit: number) {}

	get(key: string): Value | undefined {
		return this.entries.get(key)?.value;
	}

	set(key: string, value: Value, weight = 1): void {
		this.delete(key);
		this.entries.set(key, { value, weight });
		this.weight += weight;
		if (this.weight <= this.limit) return;
		// A tenth at a time, because finding a map's oldest key steps over every slot deleted before it.
		for (const oldest of this.entries.keys()) {
			if (oldest === key || this.weight <= this.limit * 0.9) break;
			this.delete(oldest);
		}
	}

	delete(key: string): void {
		this.weight -= this.entries.get(key)?.weight ?? 0;
		this.entries.delete(key);
	}

	newestFirst(): Value[] {
		return Array.from(this.entries.values(), (entry) => entry.value).reverse();
	}
}
