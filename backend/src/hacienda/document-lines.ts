import type { Exemption } from "@pos/core/api/contacts";
import type { Document, Line } from "@pos/core/api/documents";
import { sum } from "@pos/core/money";
import { lineTotalWithTax } from "@pos/core/selling/pricing";
import { OTHER, rateCodes, VAT } from "./codes";
import { moneyTag, optionalTag, optionalTextTag, tag, textTag } from "./xml";

const SELLERS_CODE = "01";
/** Codes 01 and 03 would make the shop pay the tax on what it took off. */
const COMMERCIAL_DISCOUNT = "07";

/** The part of `Exoneracion` that is the same on every line. */
function exemptionTerms(exemption: Exemption): string {
	const nameIfOther = (name: string, code: string): string =>
		code === OTHER ? textTag(name, exemption.otherDescription ?? "Otros", 5, 100) : "";
	return (
		tag("TipoDocumentoEX1", exemption.docType) +
		nameIfOther("TipoDocumentoOTRO", exemption.docType) +
		textTag("NumeroDocumento", exemption.number, 3, 40) +
		optionalTag("Articulo", exemption.article) +
		// The annex wants a clause beside every article, and 0 when the law has none.
		optionalTag("Inciso", exemption.article == null ? null : (exemption.clause ?? 0)) +
		tag("NombreInstitucion", exemption.institution) +
		nameIfOther("NombreInstitucionOtros", exemption.institution) +
		tag("FechaEmisionEX", `${exemption.date}T00:00:00-06:00`)
	);
}

function taxXml(line: Line, terms: string): string {
	const exemption = line.exemptPoints
		? tag(
				"Exoneracion",
				terms + tag("TarifaExonerada", line.exemptPoints) + moneyTag("MontoExoneracion", line.exempt),
			)
		: "";
	return tag(
		"Impuesto",
		tag("Codigo", VAT) +
			tag("CodigoTarifaIVA", rateCodes[line.taxRatePct]) +
			tag("Tarifa", line.taxRatePct) +
			moneyTag("Monto", line.exempt ? sum([line.tax, line.exempt]) : line.tax) +
			exemption,
	);
}

function lineXml(line: Line, number: number, terms: string): string {
	const code = optionalTextTag("Codigo", line.internalCode, 1, 20);
	const discount = line.discount
		? tag(
				"Descuento",
				moneyTag("MontoDescuento", line.discount) + tag("CodigoDescuento", COMMERCIAL_DISCOUNT),
			)
		: "";
	const unitLabel = line.unitLabel ?? (line.unit === "Otros" ? "Unidad" : null);
	return tag(
		"LineaDetalle",
		tag("NumeroLinea", number) +
			textTag("CodigoCABYS", line.cabys, 0, 13) +
			(code && tag("CodigoComercial", tag("Tipo", SELLERS_CODE) + code)) +
			tag("Cantidad", line.qty) +
			tag("UnidadMedida", line.unit) +
			optionalTextTag("UnidadMedidaComercial", unitLabel, 1, 20) +
			textTag("Detalle", line.description, 3, 200) +
			moneyTag("PrecioUnitario", line.unitPrice) +
			moneyTag("MontoTotal", line.gross) +
			discount +
			moneyTag("SubTotal", line.lineTotal) +
			moneyTag("BaseImponible", line.lineTotal) +
			taxXml(line, terms) +
			tag("ImpuestoAsumidoEmisorFabrica", 0) +
			moneyTag("ImpuestoNeto", line.tax) +
			moneyTag("MontoTotalLinea", lineTotalWithTax(line)),
	);
}

export function linesXml({ lines, exemption }: Document): string {
	const terms = exemption ? exemptionTerms(exemption) : "";
	return tag("DetalleServicio", lines.map((line, place) => lineXml(line, place + 1, terms)).join(""));
}
