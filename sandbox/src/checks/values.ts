type Rule = { test(value: string): boolean };

const lengthOf = (least: number, most: number): Rule => new RegExp(`^.{${least},${most}}$`, "su");
const decimal = (whole: number, fraction: number): Rule =>
	new RegExp(`^\\d{1,${whole}}(\\.\\d{1,${fraction}}0*)?$`);
const oneOf = (values: string): Rule => new RegExp(`^(${values.split(/\s+/).join("|")})$`);

const money = decimal(13, 5);
const activity = lengthOf(6, 6);
const otherText = lengthOf(5, 100);
const anyText = /\S/;
const dateTime: Rule = {
	test: (value) =>
		/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$/.test(value) &&
		!Number.isNaN(Date.parse(value)),
};

/** By `Parent/Name` where one name means several things, else by name. */
const rules: Record<string, Rule> = {
	Clave: /^[a-zA-Z0-9]{50}$/,
	ProveedorSistemas: lengthOf(1, 20),
	CodigoActividadEmisor: activity,
	CodigoActividadReceptor: activity,
	CodigoActividad: activity,
	NumeroConsecutivo: /^\d{20}$/,
	NumeroConsecutivoReceptor: /^\d{20}$/,
	"Emisor/Nombre": lengthOf(5, 100),
	"Receptor/Nombre": lengthOf(3, 100),
	NombreComercial: lengthOf(3, 80),
	"Identificacion/Tipo": /^0[1-6]$/,
	"Identificacion/Numero": lengthOf(1, 20),
	Provincia: /^[1-7]$/,
	Canton: /^\d\d$/,
	Distrito: /^\d\d$/,
	Barrio: lengthOf(5, 50),
	OtrasSenas: lengthOf(5, 250),
	CodigoPais: /^\d{1,3}$/,
	NumTelefono: /^\d{3,20}$/,
	CorreoElectronico: /^(?=.{1,160}$)[^@\s]+@[^@\s]+\.[^@\s]+$/,
	CondicionVenta: /^(0[1-8]|1[02-5]|99)$/,
	PlazoCredito: /^\d{1,5}$/,
	NumeroLinea: /^[1-9]\d{0,3}$/,
	CodigoCABYS: /^\d{13}$/,
	"CodigoComercial/Tipo": /^(0[1-4]|99)$/,
	"CodigoComercial/Codigo": lengthOf(1, 20),
	Cantidad: decimal(13, 3),
	// The schema's units of trade. Its units of physics are left out.
	UnidadMedida: oneOf(
		"Unid M Km cm Mm Ln m² m³ Kg G Oz Qq t T L mL Gal Cc Cu Fa Acv Kw kWh Min h D Sp Spe St Os Al Alc Cm I Otros",
	),
	UnidadMedidaComercial: lengthOf(1, 20),
	Detalle: lengthOf(3, 200),
	CodigoDescuento: /^(0[1-9]|99)$/,
	NaturalezaDescuento: lengthOf(3, 80),
	"Impuesto/Codigo": /^(0[1-8]|12|99)$/,
	CodigoTarifaIVA: /^(0[1-9]|1[01])$/,
	Tarifa: decimal(2, 2),
	TarifaExonerada: decimal(2, 2),
	TipoDocumentoEX1: /^(0[1-9]|1[01]|99)$/,
	TipoDocumentoOTRO: otherText,
	NumeroDocumento: lengthOf(3, 40),
	Articulo: /^\d{1,6}$/,
	Inciso: /^\d{1,6}$/,
	NombreInstitucion: /^(0[1-9]|1[0-2]|99)$/,
	NombreInstitucionOtros: lengthOf(5, 160),
	CodigoMoneda: /^[A-Z]{3}$/,
	TipoMedioPago: /^(0[1-7]|99)$/,
	TipoDocIR: /^(0[1-9]|1\d|20|99)$/,
	TipoDocRefOTRO: otherText,
	"InformacionReferencia/Numero": lengthOf(1, 50),
	"InformacionReferencia/Codigo": /^(0[124-9]|1[0-6]|99)$/,
	CodigoReferenciaOTRO: otherText,
	Razon: lengthOf(3, 180),
	NumeroCedulaEmisor: /^[a-zA-Z0-9]{9,20}$/,
	NumeroCedulaReceptor: /^\d{9,12}$/,
	Mensaje: /^[123]$/,
	DetalleMensaje: lengthOf(1, 160),
	CondicionImpuesto: /^0[1-5]$/,
};

export function valueRuleOf(parent: string, name: string): Rule {
	const named = rules[`${parent}/${name}`] ?? rules[name];
	if (named) return named;
	if (name.startsWith("Fecha")) return dateTime;
	return /^(Monto|Total|SubTotal|Precio|Base|Impuesto|TipoCambio)/.test(name) ? money : anyText;
}
