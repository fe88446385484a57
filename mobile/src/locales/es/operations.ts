export const operations = {
	backups: {
		subtitle: "El servidor hace uno cada día, sin detener las ventas",
		make: "Respaldar ahora",
		running: "Haciendo el respaldo. Puede seguir vendiendo.",
		failed: "El último respaldo falló",
		list: "En el servidor",
		folder:
			"Están en {{folder}}. Descargue uno cada semana y guárdelo fuera de la tienda: los comprobantes deben conservarse 5 años.",
		empty: "Todavía no hay respaldos",
		emptyHint: "El primero se hace solo en unos minutos, o puede pedirlo ya.",
		kinds: { daily: "Diario", manual: "A pedido", upgrade: "Antes de actualizar" },
		megabytes: "{{size}} MB",
		download: "Descargar el respaldo del {{date}}",
		keyTitle: "Guarde también la clave secreta",
		key: "Es el archivo secret.key de la carpeta de datos del servidor (o el valor de SECRET_KEY) y no va en los respaldos. Cópielo una vez a un lugar aparte. Sin él, al restaurar hay que ingresar de nuevo la llave de firma, el correo y los PIN.",
		postgresTitle: "Esta tienda usa PostgreSQL",
		postgres:
			"Aquí no se hacen respaldos. Quien administra el servidor debe programar pg_dump, como explica el manual.",
	},
	restored: {
		title: "Se restauró un respaldo el {{date}}",
		message:
			"Los números siguientes pueden estar usados, y Hacienda rechaza los repetidos. Revíselos antes de vender.",
		open: "Revisar",
		review: "Revisar la numeración",
		hint: "Escriba el último número usado de cada tipo: está en el último comprobante impreso o enviado. Si duda, ponga uno mayor. La numeración nunca retrocede.",
		numbers: "Último número usado",
		confirm: "Continuar desde estos números",
		confirmed: "Numeración confirmada",
	},
	connect: {
		subtitle: "Para usar la aplicación en otro teléfono o tableta",
		address: "Dirección del servidor",
		qr: "Código QR para conectar con {{address}}",
		install: "1. Instale la aplicación en el teléfono.",
		scan: "2. Apunte la cámara del teléfono a este código y acepte, o escriba la dirección en la pantalla de ingreso.",
		signIn: "3. Ingrese con un correo invitado en Personal.",
		plain:
			"Esta dirección no usa HTTPS. Sirve solo con la aplicación instalada y dentro de la red de la tienda, y quien comparta esa red puede ver el tráfico.",
		browser: "Sin instalar nada, también puede abrir {{address}}/app en el navegador.",
		localTitle: "Solo esta computadora llega al servidor",
		local:
			"Para que un teléfono lo alcance, inicie el servidor con HOST=0.0.0.0 y conecte el teléfono al mismo wifi. Si hay un proxy o un dominio, indique su dirección en PUBLIC_URL. Luego vuelva aquí.",
	},
};
