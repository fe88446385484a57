import type { Contact } from "@pos/core/api/contacts";
import type { Rate } from "@pos/core/api/lookups";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { searchCustomers } from "./CustomerCache";
import { engine } from "./engine";

/** From the device's own list, so it works with no connection. An empty `q` lists them. */
export function useCustomerSearch(q: string, limit = 50): Contact[] {
	const all = useStore(engine.customers.state, (state) => state.all);
	return useMemo(() => searchCustomers(all, q, limit), [all, q, limit]);
}

export const getCustomer = (id: string): Contact | undefined =>
	engine.customers.state.getState().all.find((customer) => customer.id === id);

/** The day's rate; or the last cached one, marked `stale`; or null, and then the rate must be typed. */
export function useUsdRate(): Rate | null {
	useEffect(() => void engine.rates.refresh(), []);
	return useStore(
		engine.rates.state,
		useShallow(() => engine.rates.current()),
	);
}
