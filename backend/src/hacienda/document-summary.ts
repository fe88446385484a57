import type { Document, Line } from "@pos/core/api/documents";
import { decimal, difference, r5, sum } from "@pos/core/money";
import type { TaxRate } from "@pos/core/units";
import { paymentCodes, rateCodes, VAT } from "./codes";
import { moneyTag, tag } from "./xml";

/** Amounts before discount: taxed, exempt by nature, and freed by the customer's exemption. */
interface Buckets {
	taxed: number;
	exempt: number;
	exonerated: number;
}

function bucketsOf(lines: readonly Line[]): Buckets {
	const exonerated = sum(
		lines
			.filter((line) => line.exemptPoints)
			.map((line) => r5(decimal(line.gross).times(line.exemptPoints).div(line.taxRatePct))),
	);
	return {
		taxed: difference(sum(lines.filter((line) => line.taxRatePct).map((line) => line.gross)), exonerated),
		exempt: sum(lines.filter((line) => !line.taxRatePct).map((line) => line.gross)),
		exonerated,
	};
}

/** For Hacienda the CABYS code says so: 0 to 4 are goods, 5 to 9 services. */
const isService = (line: Line): boolean => line.cabys >= "5";

function bucketsXml(lines: readonly Line[]): string {
	const services = bucketsOf(lines.filter(isService));
	const goods = bucketsOf(lines.filter((line) => !isService(line)));
	return (
		moneyTag("TotalServGravados", services.taxed) +
		moneyTag("TotalServExentos", services.exempt) +
		moneyTag("TotalServExonerado", services.exonerated) +
		moneyTag("TotalMercanciasGravadas", goods.taxed) +
		moneyTag("TotalMercanciasExentas", goods.exempt) +
		moneyTag("TotalMercExonerada", goods.exonerated) +
		moneyTag("TotalGravado", sum([services.taxed, goods.taxed])) +
		moneyTag("TotalExento", sum([services.exempt, goods.exempt])) +
		moneyTag("TotalExonerado", sum([services.exonerated, goods.exonerated]))
	);
}

/** One row for each rate used, also when it adds up to nothing. */
function breakdownXml(lines: readonly Line[]): string {
	const row = (rate: TaxRate): string =>
		tag(
			"TotalDesgloseImpuesto",
			tag("Codigo", VAT) +
				tag("CodigoTarifaIVA", rateCodes[rate]) +
				moneyTag(
					"TotalMontoImpuesto",
					sum(lines.filter((line) => line.taxRatePct === rate).map((line) => line.tax)),
				),
		);
	return [...new Set(lines.map((line) => line.taxRatePct))].map(row).join("");
}

export function summaryXml(document: Document): string {
	const payments = document.payments.map(({ method, amount }) =>
		tag("MedioPago", tag("TipoMedioPago", paymentCodes[method]) + moneyTag("TotalMedioPago", amount)),
	);
	return tag(
		"ResumenFactura",
		tag(
			"CodigoTipoMoneda",
			tag("CodigoMoneda", document.currency) + moneyTag("TipoCambio", document.exchangeRate),
		) +
			bucketsXml(document.lines) +
			moneyTag("TotalVenta", document.subtotal) +
			moneyTag("TotalDescuentos", document.discountTotal) +
			moneyTag("TotalVentaNeta", difference(document.subtotal, document.discountTotal)) +
			breakdownXml(document.lines) +
			moneyTag("TotalImpuesto", document.taxTotal) +
			payments.join("") +
			moneyTag("TotalComprobante", document.total),
	);
}
