import { companyRoutes } from "@pos/core/api/company";
import { serverAddress } from "@/store/settings";

export const logoAddress = (logoFileId: string): string =>
	`${serverAddress()}${companyRoutes.logo.path}?v=${logoFileId}`;
