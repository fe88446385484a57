import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const taxRefusals = {
	not_a_p12: { status: 422, es: "Este archivo no es una llave P12. Elija el archivo .p12 que descargó de TRIBU-CR.", en: "This file is not a P12 key. Choose the .p12 file that you downloaded from TRIBU-CR." },
	not_a_signing_key: { status: 422, es: "Este P12 no trae una llave de firma con identificación. Use la llave criptográfica de TRIBU-CR.", en: "This P12 holds no signing key with a tax ID. Use the cryptographic key from TRIBU-CR." },
	wrong_p12_pin: { status: 422, es: "El PIN no abre esta llave. Escriba el PIN que eligió al crearla.", en: "The PIN does not open this key. Enter the PIN that you chose when you made it." },
	key_of_another_company: { status: 422, es: "La llave de firma es de la identificación {{keyId}} y la de su empresa es {{companyId}}. Cargue la llave de su empresa.", en: "The signing key belongs to ID {{keyId}} and your company's is {{companyId}}. Load your company's key." },
	signing_key_expired: { status: 422, es: "La llave de firma venció el {{date}}. Genere una nueva en TRIBU-CR y cárguela.", en: "The signing key expired on {{date}}. Make a new one in TRIBU-CR and load it." },
	signing_key_missing: { status: 409, es: "Falta la llave de firma (P12 y PIN). La persona dueña la carga en Ajustes, Facturación electrónica. Mientras tanto puede hacer cotizaciones.", en: "The signing key (P12 and PIN) is missing. The owner loads it in Settings, E-invoicing. Until then you can make quotes." },
	signing_key_unreadable: { status: 409, es: "El servidor ya no puede descifrar la llave de firma. La persona dueña debe cargarla de nuevo en Ajustes, Facturación electrónica.", en: "The server can no longer decrypt the signing key. The owner must load it again in Settings, E-invoicing." },
	receiver_id_has_letters: { status: 422, es: "Hacienda aún no recibe respuestas a proveedores de empresas con letras en su cédula.", en: "Hacienda does not yet take answers to suppliers from companies whose ID has letters." },
} satisfies RefusalTable;
