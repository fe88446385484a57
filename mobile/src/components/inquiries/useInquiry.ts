import { type Inquiry, inquiryRoutes } from "@pos/core/api/inquiries";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRouteQuery } from "@/lib/routeHooks";

/** One inquiry, kept live. Its `lines` and `customer` are what a sale starts from. Idle without an id. */
export const useInquiry = (id: string | undefined): UseQueryResult<Inquiry> =>
	useRouteQuery("inquiries", inquiryRoutes.get, { params: { id: id ?? "" } }, { enabled: id !== undefined });
