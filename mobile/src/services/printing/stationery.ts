import type { Company } from "@pos/core/api/company";
import { type PrintTemplate, printLogoSchema, templateRoutes, templateSchema } from "@pos/core/api/printing";
import { may } from "@pos/core/permissions";
import { type UseQueryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { api } from "@/lib/api";
import { persisted } from "@/lib/storage";
import { useCompany, useSession } from "@/store/session";

const stationerySchema = z.object({
	templates: z.array(templateSchema),
	/** The upload that `logo` was made from. With an id and no logo, the picture could not be read. */
	logoFileId: z.string().nullable(),
	logo: printLogoSchema.nullable(),
});
type Stationery = z.output<typeof stationerySchema>;

/** The shop's templates and logo as last fetched. Printing reads only this, so it works with no connection. */
export const useStationery = create<Stationery>()(
	persist(
		(): Stationery => ({ templates: [], logoFileId: null, logo: null }),
		persisted("stationery", stationerySchema),
	),
);

const templatesQuery = ({ logoFileId }: Pick<Company, "logoFileId">): UseQueryOptions<PrintTemplate[]> => ({
	queryKey: ["templates", logoFileId],
	async queryFn() {
		const { items: templates } = await api(templateRoutes.list);
		useStationery.setState({ templates });
		if (logoFileId !== useStationery.getState().logoFileId) {
			useStationery.setState({ logoFileId, ...(await api(templateRoutes.logo)) });
		}
		return templates;
	},
});

/** The templates for a screen: the stored ones at once, and the state of their refresh. */
export function useTemplates(): Pick<UseQueryResult<PrintTemplate[]>, "data" | "error" | "refetch"> {
	const { error, refetch } = useQuery(templatesQuery(useCompany()));
	const { templates } = useStationery();
	return { data: templates.length > 0 ? templates : undefined, error, refetch };
}

/** Fetches ahead while a seller is signed in, because the first print may come after the connection is gone. */
export function useFreshStationery(): void {
	const { user, company } = useSession();
	const enabled = !!user && !!company && may(user.role, "sell");
	useQuery({
		...templatesQuery({ logoFileId: company?.logoFileId ?? null }),
		enabled,
		notifyOnChangeProps: [],
	});
}
