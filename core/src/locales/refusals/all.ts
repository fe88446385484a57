import { accessRefusals } from "./access";
import { catalogRefusals } from "./catalog";
import { commonRefusals } from "./common";
import { companyRefusals } from "./company";
import { contactsRefusals } from "./contacts";
import { documentsRefusals } from "./documents";
import { importingRefusals } from "./importing";
import { inquiriesRefusals } from "./inquiries";
import { lookupsRefusals } from "./lookups";
import { marketingRefusals } from "./marketing";
import { operationsRefusals } from "./operations";
import { printingRefusals } from "./printing";
import { stockRefusals } from "./stock";
import { suppliersRefusals } from "./suppliers";
import { taxRefusals } from "./tax";

export const refusals = {
	...commonRefusals,
	...accessRefusals,
	...companyRefusals,
	...catalogRefusals,
	...stockRefusals,
	...importingRefusals,
	...contactsRefusals,
	...documentsRefusals,
	...taxRefusals,
	...lookupsRefusals,
	...inquiriesRefusals,
	...printingRefusals,
	...suppliersRefusals,
	...marketingRefusals,
	...operationsRefusals,
};
