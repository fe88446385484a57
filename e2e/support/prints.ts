import { expect } from "./test";

/** Chromium has no print dialog when it is driven, but tells the page that is printed. */
export async function watchPrints(page) {
	const prints = [];
	await page.exposeFunction("reportPrint", (print) => prints.push(print));
	await page.addInitScript(() =>
		document.addEventListener(
			"load",
			({ target }) => {
				if (!(target instanceof HTMLIFrameElement)) return;
				const { body, images } = target.contentDocument;
				target.contentWindow.addEventListener("beforeprint", () =>
					reportPrint({
						text: body.textContent,
						millimetres: Math.round((Number.parseFloat(getComputedStyle(body).width) * 25.4) / 96),
						isSheet: !!body.querySelector("table"),
						logos: [...images].filter((image) => image.naturalWidth > 0).length,
					}),
				);
			},
			true,
		),
	);
	return async (press) => {
		const before = prints.length;
		await press.click();
		await expect.poll(() => prints.length).toBe(before + 1);
		return prints.at(-1);
	};
}
