import { MAX_EXTRA_BARCODES } from "@pos/core/api/products";
import { foldText } from "@pos/core/text";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	Button,
	Card,
	Chips,
	Columns,
	FormCheckbox,
	FormText,
	IconButton,
	Row,
	Stack,
} from "@/components/ui";
import { useCategories } from "@/services/sync/catalog";
import { BarcodeField } from "./BarcodeField";
import type { ProductForm } from "./productForm";

const MAX_SUGGESTIONS = 12;

/** Offers the categories in use, so that one category does not end up with two spellings. */
function CategoryField({ form }: { form: ProductForm }): ReactNode {
	const { t } = useTranslation("inventory");
	const typed = useWatch({ control: form.control, name: "category" }) ?? "";
	const options = useCategories()
		.filter((category) => foldText(category).includes(foldText(typed)))
		.slice(0, MAX_SUGGESTIONS)
		.map((category) => ({ value: category, label: category }));
	return (
		<Stack gap="xs">
			<FormText form={form} label={t("form.category")} name="category" />
			{options.some(({ value }) => value !== typed) && (
				<Chips
					label={t("form.categoriesInUse")}
					onChange={(category) => form.setValue("category", category, { shouldDirty: true })}
					options={options}
					value={typed}
				/>
			)}
		</Stack>
	);
}

export function IdentitySection({ form, isNew }: { form: ProductForm; isNew: boolean }): ReactNode {
	const { t } = useTranslation("inventory");
	const extra = useFieldArray({ control: form.control, name: "extraBarcodes" });
	return (
		<Card gap="md">
			<FormText autoFocus={isNew} form={form} label={t("form.name")} name="name" />
			<Columns>
				<FormText
					autoCapitalize="characters"
					autoCorrect={false}
					form={form}
					label={t("form.internalCode")}
					name="internalCode"
				/>
				<BarcodeField form={form} label={t("form.barcode")} name="barcode" />
			</Columns>
			{extra.fields.map(({ id }, place) => (
				<BarcodeField
					form={form}
					key={id}
					label={t("form.extraBarcode", { number: place + 2 })}
					name={`extraBarcodes.${place}.code`}
					trailing={
						<IconButton
							icon={Trash}
							label={t("form.removeBarcode", { number: place + 2 })}
							onPress={() => extra.remove(place)}
						/>
					}
				/>
			))}
			{extra.fields.length < MAX_EXTRA_BARCODES && (
				<Row justify="end">
					<Button
						icon={Plus}
						label={t("form.addBarcode")}
						onPress={() => extra.append({ code: "" })}
						size="small"
						variant="ghost"
					/>
				</Row>
			)}
			<CategoryField form={form} />
			<FormCheckbox form={form} hint={t("form.isServiceHint")} label={t("form.isService")} name="isService" />
			<FormCheckbox form={form} label={t("form.hidden")} name="hidden" />
		</Card>
	);
}
