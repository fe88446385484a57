import type { operations as spanish } from "../es/operations";

export const operations: typeof spanish = {
	backups: {
		subtitle: "The server makes one each day, without stopping sales",
		make: "Back up now",
		running: "Making the backup. You can go on selling.",
		failed: "The last backup failed",
		list: "On the server",
		folder:
			"They are in {{folder}}. Download one each week and keep it outside the shop: documents must be kept for 5 years.",
		empty: "No backups yet",
		emptyHint: "The first is made by itself in a few minutes, or you can ask for it now.",
		kinds: { daily: "Daily", manual: "On request", upgrade: "Before an upgrade" },
		megabytes: "{{size}} MB",
		download: "Download the backup of {{date}}",
		keyTitle: "Keep the secret key too",
		key: "It is the file secret.key in the server's data folder (or the value of SECRET_KEY), and backups do not hold it. Copy it once to a separate place. Without it, after a restore you must enter the signing key, the mail server and the PINs again.",
		postgresTitle: "This shop uses PostgreSQL",
		postgres:
			"No backups are made here. Whoever runs the server must schedule pg_dump, as the manual explains.",
	},
	restored: {
		title: "A backup was restored on {{date}}",
		message:
			"The next numbers may already be used, and Hacienda rejects repeats. Review them before you sell.",
		open: "Review",
		review: "Review the numbering",
		hint: "Enter the last number used of each type: it is on the last document printed or mailed. If in doubt, enter a higher one. The numbering never goes back.",
		numbers: "Last number used",
		confirm: "Go on from these numbers",
		confirmed: "Numbering confirmed",
	},
	connect: {
		subtitle: "To use the app on another phone or tablet",
		address: "Server address",
		qr: "QR code that connects to {{address}}",
		install: "1. Install the app on the phone.",
		scan: "2. Point the phone's camera at this code and agree, or type the address on the sign-in page.",
		signIn: "3. Sign in with an email address invited under Staff.",
		plain:
			"This address does not use HTTPS. It works only with the installed app, inside the shop's network, and anyone on that network can see the traffic.",
		browser: "With nothing installed, you can also open {{address}}/app in a browser.",
		localTitle: "Only this computer can reach the server",
		local:
			"For a phone to reach it, start the server with HOST=0.0.0.0 and put the phone on the same Wi-Fi. If there is a proxy or a domain, give its address in PUBLIC_URL. Then come back here.",
	},
};
