export const STOREFRONT_PATH = "/tienda/";

export const productPath = (productId: string): string => `${STOREFRONT_PATH}p/${productId}`;

export const requestPath = (token: string): string => `${STOREFRONT_PATH}s/${token}`;

export const isEmailContact = (contact: string): boolean => contact.includes("@");

/** A stored phone number has no country code when it is Costa Rican. */
const internationalDigits = (phone: string): string =>
	phone.startsWith("+") ? phone.slice(1) : `506${phone}`;

export const callLink = (phone: string): string => `tel:+${internationalDigits(phone)}`;

export const whatsAppLink = (phone: string, message: string): string =>
	`https://wa.me/${internationalDigits(phone)}?text=${encodeURIComponent(message)}`;

/** `8888-0000`; an address or a foreign number stays as it is. */
export const formatContact = (contact: string): string => contact.replace(/^(\d{4})(\d{4})$/, "$1-$2");
