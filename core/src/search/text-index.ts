const wordsOf = (text: string): string[] =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase()
		.match(/[a-z0-9/]+/g) ?? [];

/** Finds short texts, such as product names, by their words. */
export class TextIndex {
	private readonly texts = new Map<string, string[]>();
	private synonyms: string[][] = [];

	set(id: string, text: string): void {
		this.texts.set(id, wordsOf(text));
	}

	delete(id: string): void {
		this.texts.delete(id);
	}

	clear(): void {
		this.texts.clear();
	}

	setSynonyms(groups: readonly (readonly string[])[]): void {
		this.synonyms = groups.map((group) => group.flatMap(wordsOf));
	}

	/** The ids of the best `limit` texts, best first. An empty query lists by text. */
	search(query: string, limit: number): string[] {
		const wanted = wordsOf(query).map(
			(word) => this.synonyms.find((group) => group.includes(word)) ?? [word],
		);
		return [...this.texts]
			.filter(([, words]) =>
				wanted.every((forms) => forms.some((form) => words.some((word) => word.startsWith(form)))),
			)
			.sort(([, a], [, b]) => a.join(" ").localeCompare(b.join(" ")))
			.slice(0, limit)
			.map(([id]) => id);
	}
}
