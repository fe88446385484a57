import { type CatalogItem, type Pack, productRoutes } from "@pos/core/api/products";
import type { newPurchaseSchema } from "@pos/core/api/purchases";
import { currencySymbol, formatMoney } from "@pos/core/format";
import { unitSuffix } from "@pos/core/locales/units";
import { r2, sum } from "@pos/core/money";
import { totalAtCost } from "@pos/core/stock/cost";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ProductPicker } from "@/components/catalog/ProductPicker";
import { useProductScan } from "@/components/stock/useProductScan";
import {
	Button,
	Card,
	Columns,
	FormNumber,
	type FormOf,
	IconButton,
	KeyValue,
	Row,
	Section,
	Stack,
	Text,
	TitleCell,
} from "@/components/ui";
import { api } from "@/lib/api";
import { currentLanguage } from "@/lib/i18n";
import { useAppNavigation } from "@/navigation/types";
import { useCatalogItem } from "@/services/sync/catalog";
import { useCompany } from "@/store/session";

type PurchaseForm = FormOf<typeof newPurchaseSchema>;

/** Lines that are still being typed count for nothing. */
const totalSoFar = (lines: { qty: number; unitCost: number }[]): number =>
	totalAtCost(lines.filter(({ qty, unitCost }) => Number.isFinite(qty) && Number.isFinite(unitCost)));

function LineFields({
	form,
	place,
	onRemove,
}: {
	form: PurchaseForm;
	place: number;
	onRemove: () => void;
}): ReactNode {
	const { t } = useTranslation("purchases");
	const { currency } = useCompany();
	const line = useWatch({ control: form.control, name: `lines.${place}` });
	const item = useCatalogItem(line?.productId);
	const name = item?.name ?? t("form.gone");
	return (
		<Card gap="xs" padding="sm" testID="purchase-line">
			<Row>
				<Stack gap="none" grow>
					<TitleCell subtitle={item?.internalCode} title={name} />
				</Stack>
				<Text color="brand" variant="subheading">
					{formatMoney(totalSoFar(line ? [line] : []), currency)}
				</Text>
				<IconButton icon={Trash} label={t("form.removeLine", { name })} onPress={onRemove} />
			</Row>
			<Columns minWidth={140}>
				<FormNumber
					form={form}
					label={t("form.qty")}
					name={`lines.${place}.qty`}
					suffix={item && unitSuffix(item, currentLanguage())}
				/>
				<FormNumber
					form={form}
					label={t("form.unitCost")}
					name={`lines.${place}.unitCost`}
					prefix={currencySymbol(currency)}
				/>
			</Columns>
		</Card>
	);
}

export function PurchaseTotal({ form }: { form: PurchaseForm }): ReactNode {
	const { t } = useTranslation("purchases");
	const total = totalSoFar(useWatch({ control: form.control, name: "lines" }));
	return (
		<KeyValue
			label={t("total")}
			strong
			testID="purchase-total"
			value={formatMoney(total, useCompany().currency)}
		/>
	);
}

export function PurchaseLines({ form }: { form: PurchaseForm }): ReactNode {
	const { t } = useTranslation("purchases");
	const navigation = useAppNavigation();
	const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });
	const { errors } = useFormState({ control: form.control, name: "lines" });
	const [picking, setPicking] = useState(false);
	const placeOf = (productId: string): number =>
		form.getValues("lines").findIndex((line) => line.productId === productId);

	/** The device's catalogue has no cost. If the server does not answer, the field stays empty to be typed. */
	async function suggestCost(id: string): Promise<void> {
		const product = await api(productRoutes.get, { params: { id } }).catch(() => undefined);
		const name = `lines.${placeOf(id)}.unitCost` as const;
		if (product?.cost && Number.isNaN(form.getValues(name))) form.setValue(name, r2(product.cost));
	}

	/** Scanning a product again adds one more of it, or one more pack. */
	function add({ id }: CatalogItem, pack: Pack | null): void {
		const [place, qty] = [placeOf(id), pack?.qty ?? 1];
		setPicking(false);
		if (place >= 0) {
			const name = `lines.${place}.qty` as const;
			form.setValue(name, sum([form.getValues(name) || 0, qty]), { shouldDirty: true });
			return;
		}
		append({ productId: id, qty, unitCost: Number.NaN }, { focusName: `lines.${fields.length}.qty` });
		void suggestCost(id);
	}
	const { unknownCode } = useProductScan(add);

	function createProduct(): void {
		setPicking(false);
		navigation.navigate("ProductForm");
	}

	return (
		<Section plain title={t("products")}>
			{fields.map(({ id }, place) => (
				<LineFields form={form} key={id} onRemove={() => remove(place)} place={place} />
			))}
			{fields.length === 0 && (
				<Text color={errors.lines ? "bad" : "muted"} variant="small">
					{t("form.noLines")}
				</Text>
			)}
			<Button icon={Plus} label={t("form.addLine")} onPress={() => setPicking(true)} variant="secondary" />
			{picking && (
				<ProductPicker onClose={() => setPicking(false)} onPick={add}>
					<Button label={t("form.newProduct")} onPress={createProduct} size="small" variant="ghost" />
				</ProductPicker>
			)}
			{unknownCode}
		</Section>
	);
}
