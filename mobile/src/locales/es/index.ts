import { access } from "./access";
import { common } from "./common";
import { company } from "./company";
import { contacts } from "./contacts";
import { documents } from "./documents";
import { expenses } from "./expenses";
import { importing } from "./importing";
import { inquiries } from "./inquiries";
import { inventory } from "./inventory";
import { marketing } from "./marketing";
import { operations } from "./operations";
import { printing } from "./printing";
import { purchases } from "./purchases";
import { sale } from "./sale";
import { settings } from "./settings";
import { staff } from "./staff";
import { suppliers } from "./suppliers";
import { sync } from "./sync";
import { tax } from "./tax";
import { welcome } from "./welcome";

export const es = {
	access,
	common,
	company,
	contacts,
	documents,
	expenses,
	importing,
	inquiries,
	inventory,
	marketing,
	operations,
	printing,
	purchases,
	sale,
	settings,
	staff,
	suppliers,
	sync,
	tax,
	welcome,
};
