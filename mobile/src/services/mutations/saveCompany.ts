import { type CompanyReply, type companyInputSchema, companyRoutes } from "@pos/core/api/company";
import type { z } from "zod";
import { api } from "@/lib/api";
import { refreshTopics } from "@/lib/queryClient";
import { useSession } from "@/store/session";

function keep(company: CompanyReply): void {
	useSession.setState({ company });
	void refreshTopics(["company"]);
}

export const saveCompany = async (body: z.input<typeof companyInputSchema>): Promise<void> =>
	keep(await api(companyRoutes.save, { body }));

/** Null removes the logo. */
export const saveLogo = async (file: Uint8Array | null): Promise<void> =>
	keep(await (file ? api(companyRoutes.setLogo, { file }) : api(companyRoutes.removeLogo)));
