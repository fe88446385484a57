import type { RollPaper } from "../api/printing";
import { colors, tones } from "../tokens";

const shared = `
*{box-sizing:border-box}
body{margin:0;background:#fff;font-family:system-ui,-apple-system,"Segoe UI",Roboto,Arial,sans-serif;overflow-wrap:anywhere;font-variant-numeric:tabular-nums}
h1,h2,p,dl,dd,figure{margin:0}
p:empty::before{content:"\\a0"}
svg{display:block;width:28mm;height:28mm}
`;

/** What a print head reaches of each roll. */
const printableMm: Record<RollPaper, number> = { "58mm": 48, "80mm": 72 };

// CSS cannot ask for a page of any length, so the roll's driver decides where the paper ends.
export const slipStyle = (paper: RollPaper): string => `${shared}
@page{margin:0}
body{width:${printableMm[paper]}mm;margin:0 auto;padding:3mm 0;color:#000;font-size:${paper === "58mm" ? 8 : 9}pt;line-height:1.3}
img{display:block;max-width:44mm;max-height:20mm;margin:0 auto 2mm;filter:grayscale(1)}
svg{margin:1mm auto}
hr{border:0;border-top:1px dashed #000;margin:1.5mm 0}
.centred{text-align:center}
.bold,.large{font-weight:700}
.large{font-size:1.35em}
.pair{display:flex;justify-content:space-between;gap:2mm}
.pair span+span{white-space:nowrap}
`;

export const sheetStyle = `${shared}
@page{size:A4;margin:14mm}
body{color:${colors.text};font-size:9pt;line-height:1.4;print-color-adjust:exact;-webkit-print-color-adjust:exact}
header{display:flex;flex-wrap:wrap;justify-content:space-between;gap:1.5em;padding-bottom:1.2em;border-bottom:2px solid ${colors.brand}}
header>div:first-child{flex:1 1 14em}
header img{display:block;max-width:55mm;max-height:22mm;margin-bottom:.8em}
h1{font-size:1.8em;line-height:1.2;color:${colors.brand};margin-bottom:.3em}
h2{font-size:.9em;text-transform:uppercase;letter-spacing:.04em;color:${colors.brand};margin-bottom:.3em}
.shop{font-size:1.45em;font-weight:700}
.identity{text-align:right}
.identity dd{font-weight:600;margin-bottom:.3em}
.identity dd~dd{font-size:.85em}
dt,small,.muted{color:${colors.textMuted}}
small{display:block;font-size:.85em;font-weight:400}
.notice{margin-top:.8em;padding:.5em .9em;border-radius:6px;background:${tones.warning.fill};color:${tones.warning.text}}
.own{margin-top:1em}
.sections{display:grid;grid-template-columns:repeat(auto-fit,minmax(min(100%,24em),1fr));gap:1.2em 2em;margin:1.4em 0}
.sections dl{display:grid;grid-template-columns:10.5em 1fr;gap:.1em .6em}
table{width:100%;border-collapse:collapse}
th,td{padding:.5em .6em;text-align:right;vertical-align:top;white-space:nowrap}
th:first-child,td:first-child{width:100%;text-align:left;white-space:normal}
th{background:${colors.brandTint};color:${colors.brandDeep}}
td{border-bottom:1px solid ${colors.border}}
td:last-child{font-weight:600}
tr,.sums,footer{break-inside:avoid}
.sums{width:min(100%,26em);margin:1em 0 0 auto}
.sums div{display:flex;justify-content:space-between;gap:1em;padding:.15em .6em}
.sums .total{margin:.3em 0;padding:.45em;border-radius:6px;background:${colors.cream};font-size:1.35em;font-weight:700}
.total dt{color:inherit}
footer{display:flex;justify-content:space-between;align-items:flex-end;gap:2em;margin-top:1.5em}
footer .muted{margin-top:.6em}
figure{flex:none;width:40mm;text-align:center}
figure svg{margin:0 auto}
`;
