/** Bluetooth scanners pause now and then, so one gap may be longer than the pace of the whole burst. */
const LONGEST_GAP_MS = 80;
const SLOWEST_PACE_MS = 40;
const SHORTEST_CODE = 4;

/** Drumming on the 0 key is the one way in which a person types as fast as a scanner. */
const ROUND_AMOUNT = /^[1-9]\d{0,3}00$/;

/** Tells a keyboard-style scanner from a person by the pace of the keys. */
export class ScanBurst {
	private text = "";
	private firstAt = 0;
	private lastAt = Number.NEGATIVE_INFINITY;

	continues(at: number): boolean {
		return this.text !== "" && at - this.lastAt <= LONGEST_GAP_MS;
	}

	/** True if these characters begin a new burst. */
	type(characters: string, at: number): boolean {
		const begins = !this.continues(at);
		if (begins) {
			this.text = "";
			this.firstAt = at;
		}
		this.text += characters;
		this.lastAt = at;
		return begins;
	}

	/** The scanned code, if this Enter ends a scan. */
	enter(at: number): string | null {
		const { text } = this;
		const fast = this.continues(at) && (at - this.firstAt) / text.length <= SLOWEST_PACE_MS;
		this.reset();
		return fast && text.length >= SHORTEST_CODE && !ROUND_AMOUNT.test(text) ? text.trim() : null;
	}

	reset(): void {
		this.text = "";
	}
}
