import { unitNamed } from "./measures";
import { fractionToken, numberToken, plainText, readPieces, type Token, withRoles } from "./tokens";

/** Words past these are ignored, which bounds the work of one search. */
const MAX_TERMS = 10;
const MAX_LENGTH = 200;

const counted = (words: string, first: number, step: number): [string, number][] =>
	words.split(" ").map((word, at) => [word, first + at * step]);

const numbers = new Map([
	...counted("uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince", 1, 1),
	...counted("dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres", 16, 1),
	...counted("veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve", 24, 1),
	...counted("treinta cuarenta cincuenta sesenta setenta ochenta noventa cien", 30, 10),
	...counted("ciento doscientos trescientos cuatrocientos quinientos seiscientos", 100, 100),
	...counted("setecientos ochocientos novecientos mil", 700, 100),
	...counted("un una", 1, 0),
]);

const parts = new Map([
	...counted("medio media", 2, 0),
	...counted("cuarto cuartos", 4, 0),
	...counted("octavo octavos", 8, 0),
	...counted("dieciseisavo dieciseisavos", 16, 0),
	...counted("treintaidosavo treintaidosavos", 32, 0),
]);

const courtesies = new Set("ocupo necesito busco quiero tiene tienen hay venden deme dame favor".split(" "));

/** The `a` of `pistola a presión` says nothing, and that of `base A` does. So with `una pala` and `martillo uña`. */
const isFiller = (word: string, first: boolean, last: boolean): boolean =>
	courtesies.has(word) || (word === "a" && !last) || (first && !last && /^unas?$/.test(word));

export const wordsForNumber = (value: number | null): string[] =>
	value === 0.5
		? ["medio", "media"]
		: [...numbers].filter((entry) => entry[1] === value).map(([word]) => word);

export interface Term extends Token {
	/** The word behind a number, which may be meant as a word: the `media` of `lima media caña`. */
	spoken?: string;
}

/** Reads a size said in words: `tres cuartos`, `pulgada y media`, `2 metros y medio`, `treinta y dos`. */
class SpokenSize {
	private unit = "";

	constructor(
		private readonly pieces: readonly Token[],
		public at: number,
	) {}

	read(): Token | null {
		const alone = this.fraction();
		if (alone) return fractionToken(0, ...alone, this.readUnit());
		const whole = this.whole() ?? (this.word(1) === "y" && this.readUnit() ? 1 : null);
		if (whole === null) return null;
		this.readUnit();
		const beforeRest = this.at;
		if (this.word() === "y") this.at++;
		const rest = this.at > beforeRest || !this.unit ? this.fraction() : null;
		if (rest && whole < 30) return fractionToken(whole, ...rest, this.readUnit());
		this.at = beforeRest;
		return numberToken(whole, this.unit);
	}

	private word(ahead = 0): string {
		return this.pieces[this.at + ahead]?.text ?? "";
	}

	private readUnit(): string {
		const skipped = this.word() === "de" ? 1 : 0;
		const unit = this.unit ? undefined : unitNamed(this.word(skipped));
		if (unit && this.word(skipped) !== "un") {
			this.unit = unit;
			this.at += skipped + 1;
		}
		return this.unit;
	}

	private fraction(): [top: number, bottom: number] | null {
		const top = numbers.get(this.word()) ?? this.pieces[this.at]?.value;
		const bottom = parts.get(this.word(1)) ?? (this.word(1) === "dieciseis" ? 16 : 0);
		if (top && top % 2 === 1 && top < bottom && bottom > 2) {
			this.at += 2;
			return [top, bottom];
		}
		const part = parts.get(this.word());
		if (part) this.at++;
		return part ? [1, part] : null;
	}

	private whole(): number | null {
		const piece = this.pieces[this.at];
		if (piece?.value != null) {
			if (!Number.isInteger(piece.value)) return null;
			this.unit = piece.unit;
			this.at++;
			return piece.value;
		}
		let total = numbers.get(this.word());
		if (total === undefined) return null;
		this.at++;
		const tens = numbers.get(this.word()) ?? 100;
		if (total % 100 === 0 && tens < 100) {
			total += tens;
			this.at++;
		}
		const ones = numbers.get(this.word(1)) ?? 10;
		if (total % 10 === 0 && total > 20 && this.word() === "y" && ones < 10) {
			total += ones;
			this.at += 2;
		}
		return total;
	}
}

/** The words and sizes that a query asks for. */
export function readQuery(query: string): Term[] {
	const pieces = readPieces(plainText(query.slice(0, MAX_LENGTH)));
	const terms: Term[] = [];
	for (let at = 0; at < pieces.length; at++) {
		const piece = pieces[at] as Token;
		const reader = new SpokenSize(pieces, at);
		const size = reader.read();
		const single = reader.at === at + 1;
		if (size && !single) {
			terms.push(size);
			at = reader.at - 1;
		} else if (size && piece.value === null && !/^una?$/.test(piece.text))
			terms.push({ ...size, spoken: piece.text });
		else if (!isFiller(piece.text, terms.length === 0, at === pieces.length - 1)) terms.push(piece);
	}
	return withRoles(terms.length > 0 ? terms : pieces).slice(0, MAX_TERMS);
}
