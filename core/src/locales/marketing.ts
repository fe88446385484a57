/** What customers read is in Spanish. */
export const marketingText = {
	mailFooter: (shop: string): string => `Dejar de recibir promociones de ${shop}`,
	ask: {
		title: "¿Dejar de recibir promociones?",
		text: "Seguirá recibiendo sus comprobantes y las respuestas a sus consultas.",
		button: "Darme de baja",
	},
	done: {
		title: "Ya no recibirá promociones",
		text: "Si cambia de opinión, avísenos en la tienda.",
	},
	badLink: {
		title: "Este enlace no es válido",
		text: "Ábralo de nuevo desde el correo, o responda ese correo para pedir la baja.",
	},
};
