import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const taxRefusals = {
	not_a_p12: { status: 422, es: "Este archivo no es una llave P12. Elija el archivo .p12 que descargó de TRIBU-CR.", en: "This file is not a P12 key. Choose the .p12 file that you downloaded from TRIBU-CR." },
	not_a_signing_key: { status: 422, es: "Este P12 no trae una llave de firma con identificación. Use la llave criptográfica de TRIBU-CR.", en: "This P12 holds no signing key with a tax ID. Use the cryptographic key from TRIBU-CR." },
	wrong_p12_pin: { status: 422, es: "El PIN no abre esta llave. Escriba el PIN que eligió al crearla.", en: "The PIN does not open this key. Enter the PIN that you chose when you made it." },
	key_of_another_company: { status: 422, es: "La llave de firma es de la identificación {{keyId}} y la de su empresa es {{companyId}}. Cargue la llave de su empresa.", en: "The signing key belongs to ID {{keyId}} and your company's is {{companyId}}. Load your company's key." },
	signing_key_expired: { status: 422, es: "La llave de firma venció el {{date}}. Genere una nueva en TRIBU-CR y cárguela.", en: "The signing key expired on {{date}}. Make a new one in TRIBU-CR and load it." },
	signing_key_missing: { status: 409, es: "Falta la llave de firma (P12 y PIN). La persona dueña la carga en Ajustes, Factura electrónica. Mientras tanto puede hacer proformas.", en: "The signing key (P12 and PIN) is missing. The owner loads it in Settings, E-invoicing. Until then you can make quotes." },
	signing_key_unreadable: { status: 409, es: "El servidor ya no puede descifrar la llave de firma. La persona dueña debe cargarla de nuevo en Ajustes, Factura electrónica.", en: "The server can no longer decrypt the signing key. The owner must load it again in Settings, E-invoicing." },
	receiver_id_has_letters: { status: 422, es: "Hacienda aún no recibe respuestas a proveedores de empresas con letras en su cédula.", en: "Hacienda does not yet take answers to suppliers from companies whose ID has letters." },
	credentials_need_https: { status: 403, es: "Las claves solo se reciben por HTTPS o desde el equipo del servidor. Abra la aplicación ahí o active HTTPS.", en: "Credentials are taken only over HTTPS or on the server's own machine. Open the app there, or turn on HTTPS." },
	wrong_api_credentials: { status: 422, es: "Hacienda no acepta el usuario o la contraseña. Cópielos de TRIBU-CR y guárdelos de nuevo.", en: "Hacienda does not take the username or password. Copy them from TRIBU-CR and save them again." },
	hacienda_unreachable: { status: 424, es: "Hacienda no responde. Revise la conexión del servidor e intente en unos minutos.", en: "Hacienda is not answering. Check the server's connection and try again in a few minutes." },
	hacienda_failed: { status: 424, es: "Hacienda tuvo un error al procesarlo. Se intentará de nuevo cada 15 minutos.", en: "Hacienda failed while processing it. It will be tried again every 15 minutes." },
	practice_unavailable: { status: 409, es: "El simulador de práctica no está en marcha en este servidor.", en: "The practice stand-in is not running on this server." },
	already_live: { status: 409, es: "La empresa ya está en producción y no vuelve a práctica.", en: "The company is already live and does not go back to practice." },
	production_credentials_missing: { status: 409, es: "Primero cargue la llave, el usuario y la contraseña de producción.", en: "Load the production key, username and password first." },
	invalid_till_number: { status: 400, es: "Escriba un número mayor que 0, de hasta {{length}} dígitos.", en: "Enter a number above 0, of up to {{length}} digits." },
	mail_server_missing: { status: 409, es: "Primero configure el servidor de correo: los códigos de ingreso y las facturas salen por ahí.", en: "Set up the mail server first: sign-in codes and invoices go out through it." },
	mail_server_fixed: { status: 409, es: "El servidor de correo se fijó con SMTP_URL al iniciar el programa. Cámbielo ahí.", en: "The mail server was set with SMTP_URL when the program started. Change it there." },
	invalid_mail_host: { status: 400, es: "Escriba solo el nombre del servidor, como smtp.ejemplo.com.", en: "Enter only the server's name, like smtp.example.com." },
	mail_login_refused: { status: 422, es: "El servidor de correo no acepta el usuario o la contraseña. Gmail y otros piden una contraseña de aplicación.", en: "The mail server does not take the username or password. Gmail and others ask for an app password." },
	mail_test_failed: { status: 422, es: "No se pudo enviar el correo de prueba. Revise servidor, puerto y seguridad. Causa: {{cause}}", en: "The test mail could not be sent. Check the server, port and security. Cause: {{cause}}" },
} satisfies RefusalTable;
