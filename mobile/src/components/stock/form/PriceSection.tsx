import type { CabysEntry } from "@pos/core/api/lookups";
import { currencySymbol, formatMoney } from "@pos/core/format";
import { difference } from "@pos/core/money";
import { taxRates } from "@pos/core/units";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CabysPicker } from "@/components/importing/CabysPicker";
import { FormCheckbox, FormMasked, FormNumber, FormSegmented, IconButton, Section } from "@/components/ui";
import { useCompany } from "@/store/session";
import { PriceFields } from "./PriceFields";
import type { ProductForm } from "./productForm";

function CabysField({ form }: { form: ProductForm }): ReactNode {
	const { t } = useTranslation("inventory");
	const [picking, setPicking] = useState(false);
	const [picked, setPicked] = useState<CabysEntry>();

	function pick(entry: CabysEntry): void {
		const rate = taxRates.find((each) => each === entry.taxRatePct);
		form.setValue("cabys", entry.code, { shouldDirty: true, shouldValidate: true });
		if (rate !== undefined) form.setValue("taxRatePct", rate, { shouldDirty: true });
		setPicked(entry);
		setPicking(false);
	}

	return (
		<>
			<FormMasked
				form={form}
				hint={
					picked && picked.taxRatePct !== null
						? t("form.rateSuggested", { description: picked.description, rate: picked.taxRatePct })
						: t("form.cabysHint")
				}
				label={t("form.cabys")}
				mask="cabys"
				name="cabys"
				onChange={() => setPicked(undefined)}
				trailing={<IconButton icon={Search} label={t("form.findCabys")} onPress={() => setPicking(true)} />}
			/>
			{picking && (
				<CabysPicker
					initialQuery={form.getValues("name").trim().split(/\s/)[0]}
					onClose={() => setPicking(false)}
					onPick={pick}
				/>
			)}
		</>
	);
}

function CostField({ form }: { form: ProductForm }): ReactNode {
	const { t } = useTranslation("inventory");
	const { currency } = useCompany();
	const [price, cost] = useWatch({ control: form.control, name: ["price", "cost"] });
	const margin = price && cost && Number.isFinite(price + cost) ? difference(price, cost) : null;
	return (
		<FormNumber
			form={form}
			hint={
				margin === null
					? t("form.costHint")
					: t(margin < 0 ? "form.loss" : "form.margin", { amount: formatMoney(Math.abs(margin), currency) })
			}
			label={t("form.cost")}
			name="cost"
			prefix={currencySymbol(currency)}
		/>
	);
}

export function PriceSection({ form }: { form: ProductForm }): ReactNode {
	const { t } = useTranslation("inventory");
	return (
		<Section title={t("form.priceSection")}>
			<CabysField form={form} />
			<FormSegmented
				form={form}
				label={t("form.taxRate")}
				name="taxRatePct"
				options={taxRates.map((value) => ({
					value,
					label: value === 0 ? t("form.exempt") : `${value}\u00a0%`,
				}))}
			/>
			<PriceFields
				form={form}
				labels={{ withTax: t("form.priceWithTax"), withoutTax: t("form.priceWithoutTax") }}
				name="price"
			/>
			<CostField form={form} />
			<FormCheckbox form={form} hint={t("form.openPriceHint")} label={t("form.openPrice")} name="openPrice" />
		</Section>
	);
}
