import type { Environment } from "@pos/core/api/company";

export interface Endpoints {
	tokenUrl: string;
	clientId: string;
	receptionUrl: string;
	/** The public look-ups: rate, taxpayers, exemptions and CABYS. */
	lookupsUrl: string;
	/** The real service limits its callers and takes seconds to answer. A stand-in does neither. */
	real: boolean;
}

const realms: Record<Environment, { realm: string; clientId: string; apiHost: string }> = {
	production: { realm: "rut", clientId: "api-prod", apiHost: "api" },
	sandbox: { realm: "rut-stag", clientId: "api-stag", apiHost: "api-sandbox" },
};

/** Hacienda's own addresses, or the same paths under a stand-in's. */
export function endpointsOf(env: Environment, standInUrl?: string): Endpoints {
	const { realm, clientId, apiHost } = realms[env];
	const origin = (host: string): string => standInUrl ?? `https://${host}.comprobanteselectronicos.go.cr`;
	return {
		tokenUrl: `${origin("idp")}/auth/realms/${realm}/protocol/openid-connect/token`,
		clientId,
		receptionUrl: `${origin(apiHost)}/recepcion/v1/recepcion`,
		lookupsUrl: standInUrl ?? "https://api.hacienda.go.cr",
		real: !standInUrl,
	};
}
