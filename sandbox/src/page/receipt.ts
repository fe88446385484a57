import { renderSVG } from "uqr";
import { type Markup, markup } from "../markup";
import { decodeEscPos } from "../printer/escpos";
import { bitmapOf, type Mark, type Run } from "../printer/paper";
import type { Job } from "../printer/printer";
import { timeInWords } from "./words";

// The paper is drawn in printer dots: the style sheet's --dot fits them to the column.
const characterDots = { A: 12, B: 9 };
const narrowPaperDots = 384;
const widePaperDots = 576;
/** Characters that surely fit in one QR code. */
const largestQr = 1400;

function runDots({ text, font, width }: Run): number {
	return text.length * characterDots[font] * width;
}

function markDots(mark: Mark): number {
	if (mark.kind === "text") return mark.runs.reduce((dots, run) => dots + runDots(run), 0);
	return mark.kind === "image" ? mark.picture.width : 0;
}

function drawRun(run: Run): Markup {
	const looks = (["bold", "underline", "invert"] as const).filter((look) => run[look]).join(" ");
	const sizes = `--dots:${runDots(run)};--cell:${characterDots[run.font]};--wide:${run.width};--tall:${run.height}`;
	return markup`<span class="run ${looks}" style="${sizes}"><span>${run.text}</span></span>`;
}

function drawMark(mark: Mark): Markup {
	switch (mark.kind) {
		case "text":
			return markup`${mark.runs.map(drawRun)}`;
		case "image":
			return markup`<img alt="Imagen impresa" style="--dots:${mark.picture.width}" src="data:image/bmp;base64,${bitmapOf(mark.picture).toString("base64")}">`;
		case "qr": {
			const svg = Buffer.from(renderSVG(mark.data.slice(0, largestQr))).toString("base64");
			return markup`<img alt="Código QR: ${mark.data}" title="${mark.data}" style="--dots:220" src="data:image/svg+xml;base64,${svg}">`;
		}
		case "barcode":
			return markup`<small>Código de barras ${mark.data}</small>`;
		case "cut":
			return markup`<hr>`;
	}
}

export function receiptOf({ chunks, receivedAt }: Job): Markup {
	const { marks, commands } = decodeEscPos(Buffer.concat(chunks));
	const isNarrow = marks.every((mark) => markDots(mark) <= narrowPaperDots);
	const lastInked = marks.findLastIndex(
		(mark) => mark.kind !== "cut" && (mark.kind !== "text" || mark.runs.length > 0),
	);
	const facts = [
		timeInWords(receivedAt),
		isNarrow ? "58 mm" : "80 mm",
		commands.includes("cut") ? "papel cortado" : "sin cortar",
		commands.includes("pulse") && "abrió la gaveta",
	];
	return markup`<figure>
		<figcaption>${facts.filter(Boolean).join(" · ")}</figcaption>
		<div class="paper" style="--dots:${isNarrow ? narrowPaperDots : widePaperDots}">${marks
			.slice(0, lastInked + 1)
			.map((mark) => markup`<div class="${mark.align}">${drawMark(mark)}</div>`)}</div>
	</figure>`;
}
