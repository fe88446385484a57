import type { access as spanish } from "../es/access";

export const access: typeof spanish = {
	tagline: "Sales, live inventory and electronic invoices for your shop.",
	otherLanguage: "Español",
	title: "Sign in to your shop",
	expired: "Your session has ended. Sign in again.",
	server: "Server address",
	serverHint: "The owner finds it in Settings, Connect a phone.",
	email: "Email address",
	emailHint:
		"We send you a code, so you need no password. In a new shop, the first person to sign in becomes the owner.",
	sendCode: "Send a code",
	codeTitle: "Enter your code",
	codeSent: "If {{email}} has access, we have sent it a code.",
	codeInMailbox:
		"The shop has no mail server yet. The code is in the practice mailbox and on the server's console.",
	codeOnConsole: "The shop has no mail server yet. The code is on the server's console.",
	openMailbox: "Open the practice mailbox",
	code: "6-digit code",
	signIn: "Sign in",
	changeEmail: "Use another address",
	sendAgain: "Ask for a new code",
	sentAgain: "We sent a new code.",
	noCompany: {
		title: "The shop is not set up yet",
		message: "The owner has to sign in and enter the company's details. Then you can come in.",
	},
	connect: {
		title: "Connect to this server?",
		message: "This device will use {{server}}. Agree only if that is your shop's server.",
		switching:
			"You will be signed out and this device will use {{server}}. Send any waiting sales first, and agree only if that is your shop's server.",
		confirm: "Connect",
	},
	insecure: {
		title: "This page needs HTTPS",
		why: "You opened it over HTTP from another computer. Your keys would travel unencrypted, and the browser allows no offline sales, camera or passkeys.",
		certificate: "Whoever runs the server can turn on HTTPS with a certificate, in TLS_CERT and TLS_KEY.",
		otherwise: "Until then, open the app on the server's own computer, at localhost, or use the phone app.",
	},
};
