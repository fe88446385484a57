import { auth } from "./auth/feature";
import { catalog } from "./catalog/feature";
import { company } from "./company/feature";
import { contacts } from "./contacts/feature";
import { documents } from "./documents/feature";
import { expenses } from "./expenses/feature";
import type { Feature } from "./http/feature";
import { importing } from "./importing/feature";
import { inquiries } from "./inquiries/feature";
import { live } from "./live/feature";
import { lookups } from "./lookups/feature";
import { mail } from "./mail/feature";
import { marketing } from "./marketing/feature";
import { operations } from "./operations/feature";
import { passkeys } from "./passkeys/feature";
import { printing } from "./printing/feature";
import { purchases } from "./purchases/feature";
import { staff } from "./staff/feature";
import { stats } from "./stats/feature";
import { stock } from "./stock/feature";
import { storefront } from "./storefront/feature";
import { suppliers } from "./suppliers/feature";
import { tax } from "./tax/feature";

/** The keys are the sections of the OpenAPI page. */
export const features: Record<string, Feature> = {
	auth,
	passkeys,
	staff,
	company,
	mail,
	tax,
	lookups,
	catalog,
	importing,
	stock,
	purchases,
	live,
	contacts,
	documents,
	printing,
	inquiries,
	storefront,
	suppliers,
	expenses,
	marketing,
	stats,
	operations,
};
