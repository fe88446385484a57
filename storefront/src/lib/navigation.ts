import { STOREFRONT_PATH } from "@pos/core/inquiries/links";
import { useEffect } from "react";
import { create } from "zustand";

export const ORDER_PATH = `${STOREFRONT_PATH}pedido`;
export const MY_REQUESTS_PATH = `${STOREFRONT_PATH}solicitudes`;

export interface Filter {
	q: string;
	category: string;
}

interface Place extends Filter {
	section: string;
	id: string;
}

function readPlace(): Place {
	const [section = "", id = ""] = location.pathname.slice(STOREFRONT_PATH.length).split("/");
	const query = new URLSearchParams(location.search);
	return { section, id, q: query.get("q") ?? "", category: query.get("categoria") ?? "" };
}

export const usePlace = create<Place>(readPlace);

const syncPlace = (): void => usePlace.setState(readPlace());
addEventListener("popstate", syncPlace);

export function goTo(path: string): void {
	history.pushState(null, "", path);
	syncPlace();
	scrollTo(0, 0);
}

/** The search lives in the address, so that it can be shared and survives going back. */
export function setFilter({ q, category }: Filter): void {
	const query = new URLSearchParams({ ...(q && { q }), ...(category && { categoria: category }) }).toString();
	history.replaceState(null, "", query ? `${STOREFRONT_PATH}?${query}` : STOREFRONT_PATH);
	syncPlace();
}

export function usePageTitle(...parts: (string | undefined)[]): void {
	const title = parts.filter(Boolean).join(" · ");
	useEffect(() => {
		document.title = title;
	}, [title]);
}
