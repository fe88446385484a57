import type { Page } from "@pos/core/api/fields";
import type { PublicProduct, StorefrontEvents } from "@pos/core/api/storefront";
import type { InfiniteData } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";
import { productQuery, queryClient } from "./queries";

/** Every open page hears the same event, so they come back at scattered times. */
const SCATTER_MS = 4000;
const RECONNECT_MS = 2000;

const reloadProducts = (): void => void queryClient.invalidateQueries({ queryKey: ["products"] });

function applyChanges({ items, removedIds }: StorefrontEvents["products"]): void {
	const changed = new Map(items.map((product) => [product.id, product]));
	const patch = (page: Page<PublicProduct>): Page<PublicProduct> => ({
		...page,
		items: page.items.filter(({ id }) => !removedIds.includes(id)).map((old) => changed.get(old.id) ?? old),
	});
	queryClient.setQueriesData<InfiniteData<Page<PublicProduct>>>(
		{ queryKey: ["products", "list"] },
		(list) => list && { ...list, pages: list.pages.map(patch) },
	);
	for (const product of items)
		queryClient.setQueryData(productQuery(product.id).queryKey, (old) => old && product);
	for (const id of removedIds) void queryClient.invalidateQueries({ queryKey: productQuery(id).queryKey });
}

type Liveness = "connecting" | "live" | "lost";

export const useLiveness = create<Liveness>(() => "connecting");

/** Keeps the products on show current while the tab is visible. */
export function useLiveProducts(): void {
	useEffect(() => {
		let stream: EventSource | undefined;
		let reconnect: number | undefined;
		const stop = (): void => {
			stream?.close();
			clearTimeout(reconnect);
		};
		const listen = (): void => {
			stop();
			if (document.hidden) return;
			stream = new EventSource("/storefront/events");
			stream.onopen = () => {
				useLiveness.setState("live");
				reloadProducts();
			};
			// A browser stops retrying by itself after a refusal, such as a proxy's while the server restarts.
			stream.onerror = () => {
				stop();
				useLiveness.setState("lost");
				reconnect = setTimeout(listen, RECONNECT_MS + Math.random() * SCATTER_MS);
			};
			stream.addEventListener("products", (event) => applyChanges(JSON.parse(event.data)));
			stream.addEventListener("reload", () => setTimeout(reloadProducts, Math.random() * SCATTER_MS));
		};
		listen();
		document.addEventListener("visibilitychange", listen);
		return () => {
			stop();
			document.removeEventListener("visibilitychange", listen);
		};
	}, []);
}
