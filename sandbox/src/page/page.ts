import type { FastifyInstance } from "fastify";
import type { StandIns } from "../controls";
import { markup } from "../markup";
import { script, styleSheet } from "./assets";
import { panelsOf } from "./panels";

const policy = "default-src 'self'; img-src data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";

function pageOf(standIns: StandIns): string {
	const { switches, mails, documents, prints } = panelsOf(standIns);
	return markup`<!doctype html>
<html lang="es">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<title>Ambiente de práctica</title>
	<link rel="icon" href="data:,">
	<link rel="stylesheet" href="/page/style.css">
	<script type="module" src="/page/script.js"></script>
</head>
<body>
	<header><div>
		<h1>Ambiente de práctica</h1>
		<p>Hacienda, el correo y la impresora, simulados en esta computadora. Nada de esto tiene valor tributario.</p>
	</div></header>
	<main>
		<p id="notice" role="alert" hidden>El ambiente de práctica no responde. Inicie el servidor de nuevo; esta página se actualizará sola.</p>
		<div>
			<section class="controls"><h2>Simular fallas</h2><div id="switches">${switches}</div></section>
			<section><h2>Buzón</h2><div id="mails">${mails}</div></section>
			<section><h2>Recibido por Hacienda</h2><div id="documents">${documents}</div></section>
			<section class="tray"><h2>Papel impreso</h2><div id="prints">${prints}</div></section>
		</div>
	</main>
</body>
</html>`.text;
}

export function pageRoutes(app: FastifyInstance, standIns: StandIns): void {
	app.get("/", (_request, reply) =>
		reply.type("text/html; charset=utf-8").header("Content-Security-Policy", policy).send(pageOf(standIns)),
	);
	app.get("/page/panels", () => panelsOf(standIns));
	app.get("/page/style.css", (_request, reply) => reply.type("text/css").send(styleSheet));
	app.get("/page/script.js", (_request, reply) => reply.type("text/javascript").send(script));
}
