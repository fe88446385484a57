import type { PublicProduct, PublicShop, StorefrontSeed } from "@pos/core/api/storefront";
import { formatMoney } from "@pos/core/format";
import { productPath, STOREFRONT_PATH } from "@pos/core/inquiries/links";
import { describeAvailability, inquiryWord } from "@pos/core/inquiries/news";
import { escapeHtml } from "@pos/core/text";
import { colors } from "@pos/core/tokens";

function describeProduct(product: PublicProduct, shop: PublicShop): string {
	const price =
		product.priceWithTax > 0 &&
		inquiryWord("previewPrice", "es", { price: formatMoney(product.priceWithTax, shop.currency) });
	return [price, describeAvailability(product, "es"), shop.name].filter(Boolean).join(" · ");
}

/** Open Graph tags. WhatsApp and the like run no script, so a link's preview must be in the HTML. */
function previewTags(
	shop: PublicShop,
	product: PublicProduct | undefined,
	publicUrl: string | null,
): string[] {
	const title = product?.name ?? shop.name;
	const description = product ? describeProduct(product, shop) : inquiryWord("previewShop", "es");
	const properties = {
		type: "website",
		locale: "es_CR",
		site_name: shop.name,
		title,
		description,
		url: publicUrl && publicUrl + (product ? productPath(product.id) : STOREFRONT_PATH),
		image: publicUrl && shop.logoUrl && publicUrl + shop.logoUrl,
	};
	return [
		`<title>${escapeHtml(title)}</title>`,
		`<meta name="description" content="${escapeHtml(description)}">`,
		...Object.entries(properties).flatMap(([name, value]) =>
			value ? `<meta property="og:${name}" content="${escapeHtml(value)}">` : [],
		),
	];
}

export function pageHead(seed: StorefrontSeed, publicUrl: string | null): string {
	return [
		`<meta name="theme-color" content="${colors.cream}">`,
		...(seed.shop ? previewTags(seed.shop, seed.product, publicUrl) : []),
		// With no "<" in it, no product name can end the element.
		`<script id="seed" type="application/json">${JSON.stringify(seed).replaceAll("<", "\\u003c")}</script>`,
	].join("\n");
}
