/** The look of the app, the storefront, emails and PDFs. */
export const colors = {
	brandTint: "#F4E3E2",
	brandSoft: "#CB9593",
	brandMuted: "#A65C5A",
	brand: "#862C2C",
	brandDeep: "#571916",
	cream: "#FEF5E2",
	page: "#F5F5F5",
	card: "#FBFBFB",
	border: "#D8DCDF",
	controlBorder: "#85888B",
	tableHead: "#FAB8B8",
	scrim: "rgba(10, 10, 10, 0.6)",
	text: "#0A0A0A",
	textSoft: "#3D3D3D",
	textMuted: "#5D5F60",
	textOnBrand: "#FFFFFF",
	accent: "#D9A21B",
} as const;

export const tones = {
	good: { fill: "#E4FAEA", text: "#087025" },
	warning: { fill: "#FCF4E2", text: "#795701" },
	bad: { fill: "#F6DEDD", text: "#8D0909" },
	info: { fill: "#DFEAFF", text: "#1041A0" },
	neutral: { fill: "#ECEDEE", text: "#3D3D3D" },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { control: 6, card: 8, dialog: 16 } as const;
export const fontSizes = { display: 36, title: 24, heading: 20, body: 16, small: 14, caption: 12 } as const;
export const screenWidths = { phone: 0, large: 500, tablet: 800, desktop: 1200 } as const;
export const MIN_TOUCH_SIZE = 44;
