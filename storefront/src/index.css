@import "tailwindcss";
@config "../tailwind.config.ts";

@font-face {
	font-family: "DM Sans";
	font-weight: 100 1000;
	font-display: swap;
	src: url("@fontsource-variable/dm-sans/files/dm-sans-latin-wght-normal.woff2") format("woff2");
}

@layer base {
	html {
		font-family: "DM Sans", system-ui, sans-serif;
		scroll-padding-block: 6rem;
	}

	body {
		@apply bg-page text-text antialiased;
		overflow-wrap: anywhere;
	}

	:focus-visible {
		@apply outline-2 outline-offset-2 outline-brand;
	}

	:is(input, textarea):focus-visible {
		@apply -outline-offset-1;
	}

	button:enabled {
		cursor: pointer;
	}

	html:has(dialog[open]) {
		overflow: hidden;
	}
}

@utility card {
	@apply rounded-card border border-border bg-card;
}
