import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const accessRefusals = {
	wrong_passcode: { status: 401, es: "El código no es correcto o ya venció. Revíselo o pida uno nuevo.", en: "The code is wrong or has expired. Check it or ask for a new one." },
	incomplete_passcode: { status: 400, es: "El código tiene 6 dígitos.", en: "The code has 6 digits." },
	invalid_server_address: { status: 400, es: "Escriba una dirección como https://caja.example.com.", en: "Enter an address like https://till.example.com." },
	wrong_passkey: { status: 401, es: "Esa llave de acceso no permite ingresar. Intente de nuevo o pida un código por correo.", en: "That passkey cannot sign in. Try again, or ask for a code by email." },
	passkey_not_added: { status: 422, es: "No se pudo comprobar la llave de acceso. Intente de nuevo.", en: "The passkey could not be checked. Try again." },
	passkey_other_address: { status: 409, es: "Las llaves de acceso solo funcionan en {{url}}. Abra la aplicación ahí.", en: "Passkeys work only at {{url}}. Open the app there." },
	too_many_passkeys: { status: 409, es: "Ya tiene {{max}} llaves de acceso. Quite una que no use.", en: "You already have {{max}} passkeys. Remove one that you do not use." },
	already_invited: { status: 409, es: "{{email}} ya es parte del personal.", en: "{{email}} is already on the staff." },
	last_owner: { status: 409, es: "La empresa necesita al menos una persona dueña activa.", en: "The company needs at least one active owner." },
	invalid_supervisor_pin: { status: 400, es: "El PIN tiene de 4 a 8 dígitos.", en: "A PIN has 4 to 8 digits." },
	pins_differ: { status: 400, es: "Los dos PIN no coinciden.", en: "The two PINs differ." },
	wrong_supervisor_pin: { status: 403, es: "Ese PIN no es de nadie que pueda aprobar esto.", en: "That PIN belongs to no one who can approve this." },
	discount_over_limit: { status: 403, es: "Un descuento de {{percent}} % supera su límite de {{limit}} %. Hace falta el PIN de un supervisor.", en: "A discount of {{percent}} % is over your limit of {{limit}} %. A supervisor's PIN is needed." },
	refund_over_limit: { status: 403, es: "Una devolución de {{amount}} supera su límite de {{limit}}. Hace falta el PIN de un supervisor.", en: "A refund of {{amount}} is over your limit of {{limit}}. A supervisor's PIN is needed." },
} satisfies RefusalTable;
