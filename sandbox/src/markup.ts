/** XML or HTML whose every interpolated value has been escaped. */
export class Markup {
	constructor(readonly text: string) {}
}

type Piece = Markup | string | number | false | undefined | Piece[];

const entities: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

function written(piece: Piece): string {
	if (piece instanceof Markup) return piece.text;
	if (Array.isArray(piece)) return piece.map(written).join("");
	if (piece === false || piece === undefined) return "";
	return String(piece).replace(/[&<>"]/g, (character) => entities[character] ?? character);
}

export function markup(literals: TemplateStringsArray, ...pieces: Piece[]): Markup {
	return new Markup(literals.map((literal, index) => literal + written(pieces[index])).join(""));
}
