/** Real CABYS codes and rates of a hardware store. The wording is ours, not the catalogue's. */
const rows: [code: string, description: string, rate?: number][] = [
	["1531002000000", "Arena de río o de tajo"],
	["1532005009900", "Piedra quebrada y grava"],
	["3142104999900", "Láminas de plywood de pino"],
	["3143100019900", "Tableros de madera aglomerada"],
	["3229900009900", "Libros y manuales en papel", 0],
	["3465999000000", "Abono y fertilizantes de jardín"],
	["3511001000600", "Barniz para intemperie, tipo marino"],
	["3511001009900", "Barnices de uso general"],
	["3511002009900", "Diluyente (thinner) para pintura"],
	["3511003001300", "Pintura epóxica de dos componentes"],
	["3511003009900", "Pintura de uso general"],
	["3542099020000", "Pegamento y cola blanca"],
	["3625000000100", "Cinta adhesiva en rollo angosto"],
	["3626001999900", "Guantes de hule para trabajo"],
	["3632002039900", "Tubo de PVC rígido"],
	["3632098019900", "Codos, tes y uniones de PVC para tubo"],
	["3632099030400", "Manguera de PVC con acoples"],
	["3632099040100", "Manguera plástica para gas"],
	["3693004000000", "Asientos y tapas plásticas para inodoro"],
	["3694000990300", "Pala plástica para basura", 1],
	["3695099010000", "Placas plásticas para apagador o tomacorriente"],
	["3697100029900", "Casco protector para construcción"],
	["3721001000400", "Inodoros y lavatorios de loza"],
	["3741000000000", "Yeso en polvo para construcción"],
	["3744001009900", "Cemento gris Portland"],
	["3744099009900", "Cemento hidráulico de otros tipos"],
	["3757099020100", "Láminas lisas de fibrocemento"],
	["3791002020100", "Lija en pliego, para madera o de agua"],
	["3899304020000", "Brochas de pintor"],
	["4126701000000", "Alambre inoxidable"],
	["4151601030000", "Uniones de cobre para tubería"],
	["4292101030200", "Machetes y cuchillos de campo"],
	["4292102010100", "Serrucho de poda"],
	["4292102019900", "Serruchos y seguetas"],
	["4292103029900", "Alicates, pinzas y tenazas"],
	["4292104010100", "Llave francesa ajustable"],
	["4292104010200", "Llaves fijas y corofijas"],
	["4292199990200", "Martillos, mazos y mazas"],
	["4292199990400", "Destornilladores (desatornilladores) de mano"],
	["4294401019900", "Clavos de acero de uso general"],
	["4294401030100", "Tornillos de acero para madera"],
	["4294401030300", "Tornillos marinos galvanizados"],
	["4294401059900", "Tuercas de acero de uso general"],
	["4294401079900", "Arandelas de acero de uso general"],
	["4295099030000", "Varillas de aporte para soldadura con soplete"],
	["4299201010000", "Candados metálicos"],
	["4299201029900", "Cerraduras y llavines"],
	["4299203010100", "Bisagras metálicas de puerta"],
	["4299203019900", "Bisagras metálicas de mueble y otras"],
	["4299905991200", "Escalera de aluminio"],
	["4423201000100", "Taladro eléctrico y rotomartillo"],
	["4423202009900", "Sierra eléctrica y tronzadora"],
	["4621205000200", "Apagador o interruptor sencillo de placa"],
	["4621206999900", "Tomacorrientes y enchufes"],
	["4621299079900", "Terminales de cable eléctrico"],
	["4632000000000", "Cable coaxial de televisión"],
	["4641099000000", "Pilas y baterías desechables"],
	["4651002020200", "Bombillo incandescente de menos de 15 W", 1],
	["4651006000000", "Bombillos y tubos LED"],
	["4993001000100", "Carretillo de mano para finca"],
	["6511900009900", "Flete: transporte de carga por carretera"],
];

export const cabysEntries = rows.map(([codigo, descripcion, impuesto = 13]) => ({
	codigo,
	descripcion,
	categorias: [codigo >= "5" ? "Servicios" : "Bienes"],
	impuesto,
}));

function plain(text: string): string {
	return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Entries that hold every word, whatever its accents and case. */
export function searchCabys(query: string): typeof cabysEntries {
	const words = plain(query).split(/\s+/);
	return cabysEntries.filter(({ descripcion }) => words.every((word) => plain(descripcion).includes(word)));
}
