import iconv, { type Encoding } from "iconv-lite";
import {
	type Alignment,
	type Mark,
	type Paper,
	type Picture,
	pictureOfColumns,
	type Run,
	type Style,
} from "./paper";

const [lineFeed, carriageReturn, space] = [0x0a, 0x0d, 0x20];
const prefixes: Record<number, string> = { 16: "DLE", 27: "ESC", 28: "FS", 29: "GS" };
const alignments: Alignment[] = ["left", "center", "right"];
const plain: Style = { font: "A", bold: false, underline: false, invert: false, width: 1, height: 1 };
/** Epson's numbers for the European code pages. Under any other, only ASCII is readable. */
const codePages = new Map<number, Encoding>([
	[0, "cp437"],
	[2, "cp850"],
	[3, "cp860"],
	[4, "cp863"],
	[5, "cp865"],
	[13, "cp857"],
	[14, "cp737"],
	[15, "iso88597"],
	[16, "windows1252"],
	[17, "cp866"],
	[18, "cp852"],
	[19, "cp858"],
	[40, "iso885915"],
	[45, "windows1250"],
]);

/** More lines than a roll of paper holds. */
const rollLines = 25_000;

class CutShort extends Error {}

class Decoder {
	private readonly marks: Paper["marks"] = [];
	private readonly seen = new Set<string>();
	private position = 0;
	private runs: Run[] = [];
	private style = plain;
	private align: Alignment = "left";
	private codePage = 0;
	private qrData = "";
	/** The line holds column graphics, so its line feed adds no blank line. */
	private isGraphicLine = false;

	private readonly commands: Record<string, [name: string, run: () => unknown]> = {
		"ESC @": ["init", () => this.reset()],
		"DLE \x04": ["status", () => this.take(1)],
		"FS .": ["chineseModeOff", () => {}],
		"ESC t": ["codePage", () => (this.codePage = this.byte())],
		"ESC a": ["align", () => (this.align = alignments[this.byte() & 3] ?? "left")],
		"ESC M": ["font", () => this.restyle({ font: this.byte() & 1 ? "B" : "A" })],
		"ESC E": ["bold", () => this.restyle({ bold: (this.byte() & 1) > 0 })],
		"ESC -": ["underline", () => this.restyle({ underline: (this.byte() & 3) > 0 })],
		"ESC 4": ["italic", () => this.take(1)],
		"GS B": ["invert", () => this.restyle({ invert: (this.byte() & 1) > 0 })],
		"GS !": ["size", () => this.resize(this.byte())],
		"ESC 2": ["lineSpacing", () => {}],
		"ESC 3": ["lineSpacing", () => this.take(1)],
		"GS P": ["motionUnit", () => this.take(2)],
		"ESC d": ["feed", () => this.feed(this.byte())],
		"ESC *": ["columnImage", () => this.columnImage()],
		"GS v": ["rasterImage", () => this.rasterImage()],
		"GS (": ["qr", () => this.symbol()],
		"GS h": ["barcode", () => this.take(1)],
		"GS w": ["barcode", () => this.take(1)],
		"GS H": ["barcode", () => this.take(1)],
		"GS k": ["barcode", () => this.barcode()],
		"GS V": ["cut", () => this.cut()],
		"ESC p": ["pulse", () => this.take(3)],
	};

	constructor(private readonly bytes: Buffer) {}

	decode(): Paper {
		try {
			while (this.position < this.bytes.length && this.marks.length < rollLines) this.step();
		} catch (error) {
			if (!(error instanceof CutShort)) throw error;
			this.seen.add("incomplete");
		}
		this.flushText();
		return { marks: this.marks, commands: [...this.seen] };
	}

	private step(): void {
		const start = this.position;
		const byte = this.byte();
		if (byte >= space) this.text(start);
		else if (byte === lineFeed) this.feed(1);
		else if (byte !== carriageReturn) this.command(byte);
	}

	private command(byte: number): void {
		const prefix = prefixes[byte];
		const code = prefix ? `${prefix} ${String.fromCharCode(this.byte())}` : `0x${byte.toString(16)}`;
		const [name, run] = this.commands[code] ?? [`unknown ${code}`];
		this.seen.add(name);
		run?.();
	}

	private take(count: number): Buffer {
		if (this.position + count > this.bytes.length) throw new CutShort();
		this.position += count;
		return this.bytes.subarray(this.position - count, this.position);
	}

	private byte(): number {
		return this.take(1).readUInt8();
	}

	private word(): number {
		return this.take(2).readUInt16LE();
	}

	private reset(): void {
		this.style = plain;
		this.align = "left";
		this.codePage = 0;
	}

	private restyle(change: Partial<Style>): void {
		this.style = { ...this.style, ...change };
	}

	private resize(size: number): void {
		this.restyle({ width: ((size >> 4) & 7) + 1, height: (size & 7) + 1 });
	}

	private text(start: number): void {
		while ((this.bytes[this.position] ?? 0) >= space) this.position++;
		const encoding = codePages.get(this.codePage) ?? "ascii";
		const text = iconv.decode(this.bytes.subarray(start, this.position), encoding);
		// Epson puts the euro in a place that IBM's page 857 leaves empty.
		this.runs.push({ ...this.style, text: encoding === "cp857" ? text.replaceAll("\ufffd", "€") : text });
	}

	private feed(lines: number): void {
		for (let line = this.isGraphicLine ? 1 : 0; line < lines; line++)
			this.marks.push({ kind: "text", runs: this.runs.splice(0), align: this.align });
		this.isGraphicLine = false;
	}

	private flushText(): void {
		if (this.runs.length > 0) this.marks.push({ kind: "text", runs: this.runs.splice(0), align: this.align });
	}

	private draw(mark: Mark): void {
		this.flushText();
		this.marks.push({ ...mark, align: this.align });
	}

	/** A picture arrives in strips, which join up on paper. */
	private drawStrip(strip: Picture): void {
		const last = this.marks.at(-1);
		if (last?.kind === "image" && last.picture.width === strip.width) {
			last.picture.height += strip.height;
			last.picture.rows = Buffer.concat([last.picture.rows, strip.rows]);
		} else this.draw({ kind: "image", picture: strip });
	}

	private columnImage(): void {
		const height = this.byte() >= 32 ? 24 : 8;
		const width = this.word();
		this.drawStrip(pictureOfColumns(this.take((width * height) / 8), width, height));
		this.isGraphicLine = true;
	}

	private rasterImage(): void {
		this.take(2);
		const [widthInBytes, height] = [this.word(), this.word()];
		if (widthInBytes > 0)
			this.drawStrip({ width: widthInBytes * 8, height, rows: this.take(widthInBytes * height) });
	}

	/** `GS ( k`: function `1P` stores a QR code's data and `1Q` prints it. */
	private symbol(): void {
		this.take(1);
		const payload = this.take(this.word()).toString("latin1");
		if (payload.startsWith("1P")) this.qrData = payload.slice(3);
		if (payload.startsWith("1Q")) this.draw({ kind: "qr", data: this.qrData });
	}

	private barcode(): void {
		const hasLength = this.byte() > 0x40;
		const end = this.bytes.indexOf(0, this.position);
		if (!hasLength && end < 0) throw new CutShort();
		const data = hasLength ? this.take(this.byte()) : this.take(end + 1 - this.position).subarray(0, -1);
		this.draw({ kind: "barcode", data: data.toString("latin1") });
	}

	private cut(): void {
		const feedsFirst = this.byte() > 0x40;
		if (feedsFirst) this.take(1);
		this.draw({ kind: "cut" });
	}
}

export function decodeEscPos(bytes: Buffer): Paper {
	return new Decoder(bytes).decode();
}
