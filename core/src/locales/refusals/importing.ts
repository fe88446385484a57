import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const importingRefusals = {
	empty_spreadsheet: { status: 422, es: "El archivo está vacío. Guárdelo de nuevo desde la hoja de cálculo.", en: "The file is empty. Save it again from the spreadsheet." },
	not_a_spreadsheet: { status: 422, es: "El archivo no es CSV ni XLSX, tiene contraseña o está dañado. Guárdelo como libro de Excel (.xlsx) o CSV.", en: "The file is not CSV or XLSX, has a password or is damaged. Save it as an Excel workbook (.xlsx) or CSV." },
	too_many_rows: { status: 413, es: "El archivo tiene más de 200 000 filas. Divídalo en varios.", en: "The file has more than 200,000 rows. Split it into several." },
	unpacked_too_large: { status: 413, es: "Descomprimido, el libro supera los 50 MB. Guárdelo como CSV o divídalo.", en: "Unpacked, the workbook is over 50 MB. Save it as CSV or split it." },
	sheet_too_spread: { status: 413, es: "Una hoja tiene datos hasta la celda {{corner}}. Borre lo que quedó fuera de la lista o guárdela como CSV.", en: "A sheet has data as far as cell {{corner}}. Delete what is outside the list, or save it as CSV." },
	unclosed_quote: { status: 422, es: "En la fila {{row}} se abren comillas que no se cierran. Quítelas o ciérrelas.", en: "A quote opens in row {{row}} and is not closed. Remove it or close it." },
	unknown_sheet: { status: 422, es: "El libro no tiene una hoja «{{sheet}}» con datos.", en: "The workbook has no sheet “{{sheet}}” with data." },
	no_such_column: { status: 422, es: "La hoja no tiene columna {{column}}.", en: "The sheet has no column {{column}}." },
	no_code_column: { status: 422, es: "No se encontró la columna del código. Elíjala, o titúlela «codigo». Encabezados leídos: {{headings}}.", en: "No column holds the code. Choose it, or head it “codigo”. Headings read: {{headings}}." },
	no_product_rows: { status: 422, es: "No hay productos debajo de la fila de encabezados.", en: "There are no products below the heading row." },
	repeated_heading: { status: 422, es: "Hay dos columnas «{{value}}». Elija cuál usar.", en: "Two columns are headed “{{value}}”. Choose which one to use." },
	ambiguous_number: { status: 422, es: "«{{value}}» es ambiguo: puede ser {{asThousands}} o {{asDecimal}}. Indique si los decimales van con coma o con punto.", en: "“{{value}}” is ambiguous: it can be {{asThousands}} or {{asDecimal}}. Say whether the decimal mark is a comma or a point (decimalMarks)." },
	other_sheets: { status: 422, es: "Solo se leyó la hoja «{{sheet}}». Importe aparte: {{others}}.", en: "Only the sheet “{{sheet}}” was read. Import these separately: {{others}}." },

	damaged_by_spreadsheet: { status: 422, es: "La hoja de cálculo dañó «{{value}}»: lo pasó a notación científica y perdió dígitos. Dé formato de texto a la columna y escríbalo de nuevo.", en: "“{{value}}” was damaged by the spreadsheet: it became scientific notation and lost digits. Format the column as text and type it again." },
	damaged_into_date: { status: 422, es: "La hoja de cálculo convirtió este valor en la fecha {{value}}. Dé formato de texto a la columna y escríbalo de nuevo.", en: "The spreadsheet turned this value into the date {{value}}. Format the column as text and type it again." },
	spreadsheet_error: { status: 422, es: "La celda tiene el error {{value}} en lugar de un valor.", en: "The cell holds the error {{value}} instead of a value." },
	unreadable_number: { status: 422, es: "«{{value}}» no es un número.", en: "“{{value}}” is not a number." },
	no_number: { status: 422, es: "«{{value}}» no es un número; se toma como celda vacía.", en: "“{{value}}” is not a number; it is taken as an empty cell." },
	other_currency: { status: 422, es: "«{{value}}» está en otra moneda. Los precios del negocio van en {{currency}}.", en: "“{{value}}” is in another currency. The shop's prices are in {{currency}}." },
	unknown_tax_rate: { status: 422, es: "«{{value}}» no es una tarifa de IVA. Use 13, 4, 2, 1 o 0 (exento).", en: "“{{value}}” is not a VAT rate. Use 13, 4, 2, 1 or 0 (exempt)." },
	unclear_unit: { status: 422, es: "No queda claro qué unidad es «{{value}}». Escríbala completa, como «metro» o «mililitro».", en: "It is not clear which unit “{{value}}” is. Write it out, like “metro” or “mililitro”." },
	not_yes_or_no: { status: 422, es: "Escriba «sí» o «no» en lugar de «{{value}}».", en: "Write “yes” or “no” instead of “{{value}}”." },
	unreadable_packs: { status: 422, es: "Escriba los empaques así: Caja = 100 x 4500 | Bolsa = 10 x 500.", en: "Write packs like this: Caja = 100 x 4500 | Bolsa = 10 x 500." },
	row_without_code: { status: 422, es: "Falta el código del producto.", en: "The product's code is missing." },
	row_without_name: { status: 422, es: "{{internalCode}} es un producto nuevo y le falta el nombre.", en: "{{internalCode}} is a new product and its name is missing." },
	row_too_wide: { status: 422, es: "La fila tiene más celdas que encabezados: un separador dentro de un valor corrió las columnas. Ponga ese valor entre comillas.", en: "The row has more cells than there are headings: a separator inside a value shifted the columns. Put that value in quotes." },
	repeated_code: { status: 422, es: "El código {{value}} se repite; vale el de la fila {{firstRow}}.", en: "The code {{value}} is repeated; row {{firstRow}} is the one used." },
	repeated_barcode: { status: 422, es: "El código de barras {{value}} ya está en la fila {{firstRow}}.", en: "The barcode {{value}} is already in row {{firstRow}}." },
} satisfies RefusalTable;
