import { MAX_PACKS } from "@pos/core/api/products";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	Button,
	Columns,
	Divider,
	FormNumber,
	FormText,
	IconButton,
	Row,
	Section,
	Stack,
} from "@/components/ui";
import { newId } from "@/lib/ids";
import { BarcodeField } from "./BarcodeField";
import { PriceFields } from "./PriceFields";
import type { ProductForm } from "./productForm";

export function PackSection({ form }: { form: ProductForm }): ReactNode {
	const { t } = useTranslation("inventory");
	// A pack has an `id` of its own, which the list's default key would hide.
	const packs = useFieldArray({ control: form.control, name: "packs", keyName: "key" });
	const add = (): void =>
		packs.append({ id: newId(), name: "", qty: Number.NaN, price: Number.NaN, barcode: "" });
	return (
		<Section hint={t("form.packsHint")} title={t("form.packs")}>
			{packs.fields.map(({ key }, place) => (
				<Stack gap="md" key={key}>
					<Columns>
						<FormText
							form={form}
							hint={t("form.packNameHint")}
							label={t("form.packName")}
							name={`packs.${place}.name`}
							trailing={
								<IconButton
									icon={Trash}
									label={t("form.removePack", { number: place + 1 })}
									onPress={() => packs.remove(place)}
								/>
							}
						/>
						<FormNumber form={form} label={t("form.packQty")} name={`packs.${place}.qty`} />
					</Columns>
					<PriceFields
						form={form}
						labels={{ withTax: t("form.packPriceWithTax"), withoutTax: t("form.packPriceWithoutTax") }}
						name={`packs.${place}.price`}
					/>
					<BarcodeField form={form} label={t("form.packBarcode")} name={`packs.${place}.barcode`} />
					<Divider />
				</Stack>
			))}
			{packs.fields.length < MAX_PACKS && (
				<Row>
					<Button icon={Plus} label={t("form.addPack")} onPress={add} size="small" variant="secondary" />
				</Row>
			)}
		</Section>
	);
}
