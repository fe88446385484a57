import type { Page } from "@playwright/test";
import { exampleCompany } from "../../backend/test/support/shop";
import { button, field } from "./test";

/** Signs in as a person would, with the code from the practice mailbox. */
export async function signInByCode(page: Page, shop, email: string) {
	await field(page, "Correo electrónico").fill(email);
	await button(page, "Enviar código").click();
	await field(page, "Código de 6 dígitos").waitFor();
	await field(page, "Código de 6 dígitos").fill(await mailedCode(shop, email));
	await button(page, "Ingresar").click();
}

export async function mailedCode(shop, email: string) {
	const [mail] = await shop.mailTo(email);
	return /\b\d{6}\b/.exec(mail.text)![0];
}

/** Types the example company into the setup form, and does not save it. */
export async function fillCompany(page: Page) {
	const { legalName, idNumber, activityCode, tradeName, phone, address } = exampleCompany;
	await field(page, "Razón social").fill(legalName);
	await field(page, "Número de identificación").fill(idNumber);
	await field(page, "Código de actividad").fill(activityCode);
	await field(page, "Nombre comercial (opcional)").fill(tradeName);
	await field(page, "Teléfono").fill(phone);
	await field(page, "Código postal").fill(address.postalCode);
	await field(page, "Otras señas").fill(address.details);
}
