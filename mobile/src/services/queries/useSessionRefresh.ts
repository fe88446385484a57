import { authRoutes } from "@pos/core/api/access";
import { type CompanyReply, companyRoutes } from "@pos/core/api/company";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRouteQuery } from "@/lib/routeHooks";
import { useSession } from "@/store/session";

/** Keeps the stored user and company in step with the server. Returns the company's query. */
export function useSessionRefresh(): UseQueryResult<CompanyReply> {
	const { data: user } = useRouteQuery("staff", authRoutes.me);
	const companyQuery = useRouteQuery("company", companyRoutes.get);
	const company = companyQuery.data;
	useEffect(() => {
		if (user) useSession.setState({ user });
	}, [user]);
	useEffect(() => {
		if (company) useSession.setState({ company });
	}, [company]);
	return companyQuery;
}
