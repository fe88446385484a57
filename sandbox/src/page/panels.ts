import type { StandIns } from "../controls";
import type { Authority, Received } from "../hacienda/authority";
import type { Mail, Mailbox } from "../mail/mailbox";
import { type Markup, markup } from "../markup";
import type { Printer } from "../printer/printer";
import { receiptOf } from "./receipt";
import {
	authorityWords,
	documentNames,
	type ModeWords,
	mailWords,
	moneyInWords,
	printerWords,
	rateWords,
	timeInWords,
} from "./words";

const shownRows = 30;
const shownReceipts = 3;

function modeSwitch(title: string, path: string, current: string, words: ModeWords): Markup {
	const buttons = Object.entries(words).map(
		([mode, [name]]) =>
			markup`<button type="button" id="${path}-${mode}" data-path="/${path}" data-mode="${mode}" aria-pressed="${String(mode === current)}">${name}</button>`,
	);
	return markup`<fieldset><legend>${title}</legend><div class="modes">${buttons}</div><p>${words[current]?.[1]}</p></fieldset>`;
}

function switches({ authority, mailbox, printer }: StandIns): Markup {
	const { mode, usdToCrc } = authority.rates;
	return markup`${[
		modeSwitch("Hacienda", "authority", authority.settings.mode, authorityWords),
		modeSwitch("Correo", "mail", mailbox.mode, mailWords),
		modeSwitch("Impresora", "printer", printer.mode, printerWords),
		modeSwitch(`Dólar a ${moneyInWords(usdToCrc, "CRC")}`, "rates", mode, rateWords),
	]}`;
}

function signInCode(mails: Mail[]): Markup {
	for (const { subject, text, to, receivedAt, attachments } of mails) {
		const isAboutCode = attachments.length === 0 && /c[oó]digo|code/i.test(subject);
		const code = isAboutCode && /(?<![\w-])\d{6}(?![\w-])/.exec(text)?.[0];
		if (code)
			return markup`<div class="code"><span>Último código de ingreso</span><strong>${code}</strong><span>${to} · ${timeInWords(receivedAt)}</span></div>`;
	}
	return markup``;
}

function withLinks(text: string): Markup {
	const parts = text.split(/(https?:\/\/[^\s<>"\]]+)/);
	return markup`${parts.map((part, index) => (index % 2 ? markup`<a href="${part}" target="_blank" rel="noreferrer">${part}</a>` : part))}`;
}

function mailRow({ id, subject, from, to, receivedAt, text, attachments }: Mail): Markup {
	const files = attachments.map(
		({ filename }, index) => markup`<a class="file" href="/mail/${id}/attachments/${index}">${filename}</a>`,
	);
	const count = files.length > 0 && ` · ${files.length} ${files.length === 1 ? "adjunto" : "adjuntos"}`;
	return markup`<details id="mail-${id}">
		<summary><b>${subject || "(sin asunto)"}</b><time>${timeInWords(receivedAt)}</time><small>Para ${to}${count}</small></summary>
		<small>De ${from}</small><p class="body">${withLinks(text.trim())}</p>${files}
	</details>`;
}

function mails(mailbox: Mailbox): Markup {
	const all = mailbox.list();
	if (all.length === 0)
		return markup`<p class="empty">El buzón está vacío. Pida un código de ingreso en la aplicación y aparecerá aquí.</p>`;
	return markup`${signInCode(all)}${all.slice(0, shownRows).map(mailRow)}`;
}

function documentRow(document: Received, authority: Authority): Markup {
	const { key, type, receiver, total, currency, findings, timesPosted, receivedAt } = document;
	const status = authority.statusOf(document);
	const consecutive = key.slice(51) || key.slice(21, 41);
	const remarks = findings.map(
		({ code, text, isWarning }) => markup`<li>${isWarning ? "Advertencia" : "Error"} ${code}: ${text}</li>`,
	);
	return markup`<details id="document-${key}">
		<summary>
			<b>${documentNames.get(type) ?? "Archivo no reconocido"} · ${moneyInWords(total, currency)}</b><span class="badge ${status}">${status}</span>
			<small>${consecutive} · ${timeInWords(receivedAt)}${receiver && ` · ${receiver.name}`}</small>
		</summary>
		<small>Clave ${key}${timesPosted > 1 && ` · enviado ${timesPosted} veces`}</small>
		${remarks.length > 0 ? markup`<ul>${remarks}</ul>` : markup`<p>La firma, la clave y las sumas son correctas.</p>`}
		<a class="file" href="/documents/${key}">Descargar el XML</a>
	</details>`;
}

function documents(authority: Authority): Markup {
	const newest = authority.received.newestFirst().slice(0, shownRows);
	if (newest.length === 0)
		return markup`<p class="empty">Hacienda aún no recibe nada. Haga una venta y verá aquí su comprobante.</p>`;
	return markup`${newest.map((document) => documentRow(document, authority))}`;
}

function prints(printer: Printer): Markup {
	const newest = printer.jobs.newestFirst().slice(0, shownReceipts);
	if (newest.length === 0)
		return markup`<p class="empty">Nada impreso todavía. Agregue una impresora de red con la dirección 127.0.0.1 y el puerto ${printer.port}.</p>`;
	return markup`${newest.map(receiptOf)}`;
}

/** The parts of the page that change, by the id of the element that holds each. */
export function panelsOf(standIns: StandIns): Record<"switches" | "mails" | "documents" | "prints", Markup> {
	const { authority, mailbox, printer } = standIns;
	return {
		switches: switches(standIns),
		mails: mails(mailbox),
		documents: documents(authority),
		prints: prints(printer),
	};
}
