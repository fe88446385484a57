import type { Element } from "./element";
import { type Finding, fault } from "./finding";
import { valueRuleOf } from "./values";

/** Each parent's children in schema order. `?` is optional, `{least,most}` repeats. */
type Orders = Record<string, string>;

const header = "NumeroConsecutivo FechaEmision Emisor";
const body =
	"CondicionVenta CondicionVentaOtros? PlazoCredito? DetalleServicio OtrosCargos{0,15} ResumenFactura";
const receiverDetails = "NombreComercial? Ubicacion? OtrasSenasExtranjero? Telefono? CorreoElectronico?";

function lineOrder(cabys: string, transaction: string, assumedTax: string): string {
	return `NumeroLinea ${cabys} CodigoComercial{0,5} Cantidad UnidadMedida ${transaction} UnidadMedidaComercial? Detalle
		NumeroVINoSerie{0,1000} PrecioUnitario MontoTotal Descuento{0,5} SubTotal IVACobradoFabrica? BaseImponible
		Impuesto{1,1000} ${assumedTax} ImpuestoNeto MontoTotalLinea`;
}

const invoice: Orders = {
	root: `Clave ProveedorSistemas CodigoActividadEmisor CodigoActividadReceptor? ${header} Receptor ${body}
		InformacionReferencia{0,10} Otros? Signature`,
	Emisor:
		"Nombre Identificacion Registrofiscal8707? NombreComercial? Ubicacion Telefono? CorreoElectronico{1,4}",
	Receptor: `Nombre Identificacion ${receiverDetails}`,
	Identificacion: "Tipo Numero",
	Ubicacion: "Provincia Canton Distrito Barrio? OtrasSenas",
	Telefono: "CodigoPais NumTelefono",
	DetalleServicio: "LineaDetalle{1,1000}",
	LineaDetalle: lineOrder("CodigoCABYS", "TipoTransaccion?", "ImpuestoAsumidoEmisorFabrica"),
	CodigoComercial: "Tipo Codigo",
	Descuento: "MontoDescuento CodigoDescuento CodigoDescuentoOTRO? NaturalezaDescuento?",
	Impuesto: "Codigo CodigoImpuestoOTRO? CodigoTarifaIVA? Tarifa? FactorCalculoIVA? Monto Exoneracion?",
	Exoneracion: `TipoDocumentoEX1 TipoDocumentoOTRO? NumeroDocumento Articulo? Inciso? NombreInstitucion
		NombreInstitucionOtros? FechaEmisionEX TarifaExonerada MontoExoneracion`,
	OtrosCargos: "TipoDocumentoOC TipoDocumentoOTROS? NombreTercero? Detalle PorcentajeOC? MontoCargo",
	ResumenFactura: `CodigoTipoMoneda TotalServGravados? TotalServExentos? TotalServExonerado? TotalServNoSujeto?
		TotalMercanciasGravadas? TotalMercanciasExentas? TotalMercExonerada? TotalMercNoSujeta? TotalGravado? TotalExento?
		TotalExonerado? TotalNoSujeto? TotalVenta TotalDescuentos? TotalVentaNeta TotalDesgloseImpuesto{0,1000}
		TotalImpuesto? TotalImpAsumEmisorFabrica? TotalIVADevuelto? TotalOtrosCargos? MedioPago{0,4} TotalComprobante`,
	CodigoTipoMoneda: "CodigoMoneda TipoCambio",
	TotalDesgloseImpuesto: "Codigo CodigoTarifaIVA? TotalMontoImpuesto",
	MedioPago: "TipoMedioPago MedioPagoOtros? TotalMedioPago?",
	InformacionReferencia:
		"TipoDocIR TipoDocRefOTRO? Numero? FechaEmisionIR Codigo? CodigoReferenciaOTRO? Razon?",
	Otros: "OtroTexto{0,1000} OtroContenido{0,1000}",
};

const ticket: Orders = {
	...invoice,
	root: `Clave ProveedorSistemas CodigoActividadEmisor ${header} Receptor? ${body} InformacionReferencia{0,10} Otros? Signature`,
	Receptor: `Nombre Identificacion? ${receiverDetails}`,
	LineaDetalle: lineOrder("CodigoCABYS", "", "ImpuestoAsumidoEmisorFabrica"),
};

const note: Orders = {
	...ticket,
	root: `Clave ProveedorSistemas CodigoActividadEmisor? CodigoActividadReceptor? ${header} Receptor? ${body}
		InformacionReferencia{1,10} Otros? Signature`,
	Emisor:
		"Nombre Identificacion Registrofiscal8707? NombreComercial? Ubicacion? Telefono? CorreoElectronico{0,4}",
	// The schema lets a note leave CABYS out, but it must repeat the original's.
	LineaDetalle: lineOrder(
		"PartidaArancelaria? CodigoCABYS",
		"TipoTransaccion?",
		"ImpuestoAsumidoEmisorFabrica?",
	),
};

const receiverMessage: Orders = {
	root: `Clave NumeroCedulaEmisor FechaEmisionDoc Mensaje DetalleMensaje? MontoTotalImpuesto? CodigoActividad?
		CondicionImpuesto? MontoTotalImpuestoAcreditar? MontoTotalDeGastoAplicable? TotalFactura NumeroCedulaReceptor
		NumeroConsecutivoReceptor Signature`,
};

type Slot = { name: string; least: number; most: number };
type Model = Map<string, Slot[]>;

function slotOf(written: string): Slot {
	const [name = "", least = "1", most = "1"] = written.replace("?", "{0,1}").split(/[{,}]/);
	return { name, least: Number(least), most: Number(most) };
}

function modelOf(orders: Orders): Model {
	return new Map(Object.entries(orders).map(([parent, order]) => [parent, order.split(/\s+/).map(slotOf)]));
}

const models = new Map([
	["FacturaElectronica", modelOf(invoice)],
	["TiqueteElectronico", modelOf(ticket)],
	["NotaCreditoElectronica", modelOf(note)],
	["NotaDebitoElectronica", modelOf(note)],
	["MensajeReceptor", modelOf(receiverMessage)],
]);

/** The first place where an element departs from the schema, worded as Hacienda's validator words it. */
function firstDeparture(element: Element, slots: Slot[], model: Model): string | undefined {
	let position = 0;
	for (const { name, least, most } of slots) {
		const start = position;
		let child = element.children[position];
		while (child?.name === name && position - start < most) {
			const childSlots = model.get(name);
			const departure = childSlots ? firstDeparture(child, childSlots, model) : badValue(child, element);
			if (departure) return departure;
			child = element.children[++position];
		}
		if (position - start >= least) continue;
		return child
			? `cvc-complex-type.2.4.a: Invalid content was found starting with element '${child.name}'. One of '{${name}}' is expected.`
			: `cvc-complex-type.2.4.b: The content of element '${element.name}' is not complete. One of '{${name}}' is expected.`;
	}
	const extra = element.children[position];
	return extra && `cvc-complex-type.2.4.d: Invalid content was found starting with element '${extra.name}'.`;
}

function badValue({ name, text }: Element, parent: Element): string | undefined {
	if (name === "Signature" || valueRuleOf(parent.name, name).test(text)) return;
	return `cvc-type.3.1.3: The value '${text.slice(0, 80)}' of element '${name}' is not valid.`;
}

export function structureFaults(root: Element, namespace: string): Finding[] {
	const model = models.get(root.name);
	const schema = root.name.charAt(0).toLowerCase() + root.name.slice(1);
	if (!model || namespace !== `https://cdn.comprobanteselectronicos.go.cr/xml-schemas/v4.4/${schema}`)
		return [fault(`cvc-elt.1.a: Cannot find the declaration of element '${root.name.slice(0, 80)}'.`)];
	const departure = firstDeparture(root, model.get("root") ?? [], model);
	return departure ? [fault(departure)] : [];
}
