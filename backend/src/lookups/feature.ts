import { lookupRoutes } from "@pos/core/api/lookups";
import { Refusal } from "@pos/core/refusal";
import type { Feature } from "../http/feature";
import { cabysCatalogueState, loadCabysCatalogue, searchCabys } from "./cabys";
import { lookUp } from "./look-up";
import { usdRate } from "./rate";

export const lookups: Feature = ({ context, handle }) => {
	handle(lookupRoutes.rate, async () => {
		const rate = await usdRate(context);
		if (!rate) throw new Refusal("rate_unavailable");
		return rate;
	});
	handle(lookupRoutes.taxpayer, async ({ params: { idNumber } }) => {
		const taxpayer = await lookUp(context, `taxpayer:${idNumber}`, (services) => services.taxpayer(idNumber));
		if (!taxpayer) throw new Refusal("taxpayer_not_found", { field: "idNumber" });
		return taxpayer;
	});
	handle(lookupRoutes.exemption, async ({ query }) => {
		const number = query.number.toUpperCase();
		const record = await lookUp(context, `exemption:${number}`, (services) => services.exemption(number));
		if (!record) throw new Refusal("exemption_not_found", { field: "number" });
		return record;
	});
	handle(lookupRoutes.cabys, async ({ query }) => ({
		items: await searchCabys(context, query.q, query.limit),
		nextCursor: null,
	}));
	handle(lookupRoutes.cabysCatalogue, () => cabysCatalogueState(context));
	handle(lookupRoutes.loadCabysCatalogue, ({ file }) => loadCabysCatalogue(context, file));
};
