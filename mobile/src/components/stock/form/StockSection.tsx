import type { Product } from "@pos/core/api/products";
import { formatQuantity } from "@pos/core/format";
import { unitName } from "@pos/core/locales/units";
import { units } from "@pos/core/units";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SupplierField } from "@/components/purchases/SupplierField";
import { Columns, FormNumber, FormSelect, FormText, Section } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";
import type { ProductForm } from "./productForm";

export function StockSection({
	form,
	product,
}: {
	form: ProductForm;
	product: Product | undefined;
}): ReactNode {
	const { t } = useTranslation("inventory");
	const keepsStock = !useWatch({ control: form.control, name: "isService" });
	const supplier = useController({ control: form.control, name: "supplierId" }).field;
	return (
		<Section
			hint={
				product && keepsStock
					? t("form.stockIsLedger", { quantity: formatQuantity(product.stock) })
					: undefined
			}
			title={t(keepsStock ? "form.stockSection" : "form.unit")}
		>
			{keepsStock && (
				<Columns minWidth={140}>
					{!product && <FormNumber form={form} label={t("form.stock")} name="stock" />}
					<FormNumber form={form} hint={t("form.minStockHint")} label={t("form.minStock")} name="minStock" />
				</Columns>
			)}
			<Columns>
				<FormSelect
					form={form}
					label={t("form.unit")}
					name="unit"
					options={units.map((value) => ({ value, label: unitName(value, currentLanguage()) }))}
				/>
				<FormText
					autoCapitalize="none"
					form={form}
					hint={t("form.unitLabelHint")}
					label={t("form.unitLabel")}
					name="unitLabel"
				/>
			</Columns>
			{keepsStock && (
				<Columns>
					<FormText form={form} hint={t("form.locationHint")} label={t("form.location")} name="location" />
					<SupplierField onChange={supplier.onChange} optional value={supplier.value} />
				</Columns>
			)}
		</Section>
	);
}
