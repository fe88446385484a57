export const styleSheet = `
* { box-sizing: border-box; }
body { margin: 0; background: #FEF5E2; color: #0A0A0A; font: 15px/1.45 "DM Sans", system-ui, sans-serif; }
header { background: #862C2C; color: #FEF5E2; }
header div, main { max-width: 1440px; margin: auto; padding: 16px 24px; }
h1 { margin: 0; font-size: 24px; }
h2 { margin: 0 0 12px; font-size: 18px; color: #571916; }
p { margin: 4px 0; }
a { color: #862C2C; }
small, time, figcaption, .empty, fieldset p { color: #5D5F60; font-size: 13px; }
:focus-visible { outline: 2px solid #1041A0; outline-offset: 2px; }
#notice { margin-bottom: 16px; padding: 12px 16px; border-radius: 8px; background: #F6DEDD; color: #8D0909; }

main > div { display: grid; gap: 16px; grid-template-columns: 264px repeat(3, minmax(0, 1fr)); align-items: start; }
section { padding: 16px; border: 1px solid #D8DCDF; border-radius: 8px; background: #FBFBFB; overflow-wrap: anywhere; }
section.controls { padding: 16px 0; border: 0; background: none; }
section.tray { background: #E9E4DA; }
@media (max-width: 1199px) { main > div { grid-template-columns: repeat(2, minmax(0, 1fr)); } section.controls { order: 1; } }
@media (max-width: 719px) { main > div { grid-template-columns: minmax(0, 1fr); } header div, main { padding: 16px; } }

fieldset { margin: 0 0 16px; padding: 0; border: 0; min-width: 0; }
legend { padding: 0 0 6px; font-weight: 600; }
.modes { display: flex; flex-wrap: wrap; gap: 4px; }
button { flex: 1 0 auto; min-height: 44px; padding: 0 10px; border: 1px solid #CB9593; border-radius: 6px;
	background: #FBFBFB; color: #571916; font: inherit; font-size: 14px; cursor: pointer; }
button:hover, button:active { background: #F4E3E2; }
button[aria-pressed="true"] { border-color: #862C2C; background: #862C2C; color: #FFF; font-weight: 600; }

.empty { padding: 32px 8px; font-size: 14px; text-align: center; }
.code { display: grid; margin-bottom: 12px; padding: 16px; border-radius: 8px; background: #F4E3E2; color: #571916; font-size: 13px; text-align: center; }
.code strong { color: #862C2C; font-size: 40px; letter-spacing: 6px; user-select: all; }
details { border-top: 1px solid #D8DCDF; font-size: 14px; }
details[open] { padding-bottom: 12px; }
summary { display: grid; grid-template-columns: minmax(0, 1fr) auto; gap: 2px 8px; align-items: baseline; padding: 10px 0; cursor: pointer; }
summary:hover b { color: #862C2C; text-decoration: underline; }
summary b { font-weight: 600; }
summary small { grid-column: 1 / -1; }
ul { margin: 8px 0; padding-left: 18px; }
.body { white-space: pre-wrap; }
.file { display: flex; align-items: center; min-height: 44px; margin-top: 6px; padding: 4px 12px; border: 1px solid #D8DCDF; border-radius: 6px; }
.badge { padding: 2px 8px; border-radius: 6px; background: #F6DEDD; color: #8D0909; font-size: 12px; font-weight: 600; text-transform: capitalize; }
.badge.aceptado { background: #E4FAEA; color: #087025; }
.badge.procesando { background: #DFEAFF; color: #1041A0; }

figure { margin: 0 0 20px; container-type: inline-size; }
figcaption { margin-bottom: 6px; color: #3D3D3D; text-align: center; }
.paper { --dot: calc(100cqw / 624); width: calc((var(--dots) + 48) * var(--dot)); margin: auto; overflow: hidden;
	padding: calc(32 * var(--dot)) calc(24 * var(--dot)) calc(56 * var(--dot)); background: #FFF;
	font-family: "Liberation Mono", Menlo, "Courier New", monospace;
	mask: conic-gradient(from -45deg at bottom, #0000, #000 1deg 89deg, #0000 90deg) 50% / 12px 100%; }
.paper > div { display: flex; align-items: flex-end; min-height: calc(28 * var(--dot)); }
.paper .center { justify-content: center; }
.paper .right { justify-content: flex-end; }
.paper img, .run { flex: none; width: calc(var(--dots) * var(--dot)); }
.paper hr { width: 100%; border: 0; border-top: 1px dashed #5D5F60; }
.run { height: calc(28 * var(--tall) * var(--dot)); }
.run span { display: block; width: max-content; white-space: pre; transform: scale(var(--wide), var(--tall)); transform-origin: 0 0;
	font-size: calc(var(--cell) / 0.6 * var(--dot)); line-height: calc(28 * var(--dot)); text-rendering: geometricPrecision; }
.bold { font-weight: 700; }
.underline span { text-decoration: underline; }
.invert { background: #0A0A0A; color: #FFF; }
`;

/** Redraws only the panels that changed, so that open rows, focus and selected text stay. */
export const script = `
const shown = {};
const notice = document.getElementById("notice");

function redraw(id, html) {
	const panel = document.getElementById(id);
	const opened = [...panel.querySelectorAll("details[open]")].map((row) => row.id);
	const focused = document.activeElement.id;
	panel.innerHTML = shown[id] = html;
	for (const row of panel.querySelectorAll("details")) row.open = opened.includes(row.id);
	document.getElementById(focused)?.focus({ preventScroll: true });
}

async function refresh(change) {
	try {
		await change;
		const panels = await (await fetch("/page/panels")).json();
		for (const [id, { text }] of Object.entries(panels)) if (shown[id] !== text) redraw(id, text);
		notice.hidden = true;
	} catch {
		notice.hidden = false;
	}
}

document.addEventListener("click", ({ target: { dataset: { path, mode } } }) => {
	if (!path) return;
	refresh(fetch(path, { method: "PUT", headers: { "content-type": "application/json" }, body: JSON.stringify({ mode }) }));
});
refresh();
setInterval(() => document.hidden || refresh(), 1500);
`;
