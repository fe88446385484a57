import type { Page } from "@pos/core/api/fields";
import type { CustomerRequest } from "@pos/core/api/inquiries";
import type { PublicProduct, PublicShop, StorefrontSeed } from "@pos/core/api/storefront";
import { isServable } from "@pos/core/inquiries/states";
import { infiniteQueryOptions, keepPreviousData, QueryClient, queryOptions } from "@tanstack/react-query";
import { type Filter, usePlace } from "../lib/navigation";
import { callShop, ShopRefusal } from "./api";

const PAGE_SIZE = "24";

/** Quick while the customer is likely to be watching, slow for a page that was left open. */
const pollMs = (pollsSoFar: number): number => (pollsSoFar < 40 ? 3000 : 20_000);

export const seed = JSON.parse(document.getElementById("seed")?.textContent ?? "{}") as StorefrontSeed;

/** Everything under the layout is drawn only when there is a shop. */
export const shop = seed.shop as PublicShop;

export const queryClient = new QueryClient({
	defaultOptions: {
		// Failing at once with "try again" tells more than a request paused until the network returns.
		queries: { networkMode: "always", retry: (count, error) => count < 1 && !(error instanceof ShopRefusal) },
		mutations: { networkMode: "always" },
	},
});

/** The live stream says when products are stale. */
const untilTold = { staleTime: 60_000, refetchOnWindowFocus: false };

export const listQuery = ({ q, category }: Filter) =>
	infiniteQueryOptions({
		queryKey: ["products", "list", q, category],
		queryFn: ({ pageParam: cursor }) => {
			const query = { q, limit: PAGE_SIZE, ...(category && { category }), ...(cursor && { cursor }) };
			return callShop<Page<PublicProduct>>(`/storefront/products?${new URLSearchParams(query)}`);
		},
		initialPageParam: "",
		getNextPageParam: (page) => page.nextCursor,
		placeholderData: keepPreviousData,
		...untilTold,
	});

export const productQuery = (id: string) =>
	queryOptions({
		queryKey: ["products", "one", id],
		queryFn: () => callShop<PublicProduct>(`/storefront/products/${id}`),
		...untilTold,
	});

/** Asked for again and again rather than pushed: the public stream carries nothing about any customer. */
export const requestQuery = (token: string) =>
	queryOptions({
		queryKey: ["request", token],
		queryFn: () => callShop<CustomerRequest>(`/storefront/requests/${token}`),
		refetchInterval: ({ state }) =>
			state.data && isServable(state.data.status) ? pollMs(state.dataUpdateCount) : false,
	});

if (seed.products)
	queryClient.setQueryData(listQuery(usePlace.getState()).queryKey, {
		pages: [seed.products],
		pageParams: [""],
	});
if (seed.product) queryClient.setQueryData(productQuery(seed.product.id).queryKey, seed.product);
