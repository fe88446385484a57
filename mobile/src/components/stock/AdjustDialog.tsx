import { positiveQuantity } from "@pos/core/api/fields";
import type { CatalogItem } from "@pos/core/api/products";
import { adjustmentSchema, stockRoutes } from "@pos/core/api/stock";
import { formatQuantity } from "@pos/core/format";
import { unitSuffix } from "@pos/core/locales/units";
import { sum } from "@pos/core/money";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
	Button,
	Dialog,
	Form,
	FormNumber,
	FormSegmented,
	FormText,
	Text,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { api } from "@/lib/api";
import { currentLanguage } from "@/lib/i18n";
import { newId } from "@/lib/ids";
import { catchUp } from "@/services/sync/catalog";

const directions = ["damage", "out", "in"] as const;
const schema = adjustmentSchema
	.omit({ kind: true })
	.extend({ direction: z.enum(directions), qty: positiveQuantity });

export function AdjustDialog({ item, onClose }: { item: CatalogItem; onClose: () => void }): ReactNode {
	const { t } = useTranslation("inventory");
	const form = useZodForm(schema, { id: newId(), direction: "damage", reason: "" });
	const [direction, typedQty] = useWatch({ control: form.control, name: ["direction", "qty"] });
	const signed = (qty: number): number => (direction === "in" ? qty : -qty);
	const submit = useSubmit(form, async ({ id, qty, reason }) => {
		await api(stockRoutes.adjust, {
			params: { productId: item.id },
			body: { id, reason, qty: signed(qty), kind: direction === "damage" ? "damage" : "adjustment" },
		});
		await catchUp();
		toast(t("adjust.saved"), "good");
		onClose();
	});
	return (
		<Dialog
			footer={<Button grow label={t("adjust.save")} loading={form.formState.isSubmitting} onPress={submit} />}
			onClose={onClose}
			size="small"
			title={t("adjust.title")}
		>
			<Text weight="medium">{item.name}</Text>
			<Form form={form} onSubmit={submit}>
				<FormSegmented
					form={form}
					label={t("adjust.direction")}
					name="direction"
					options={directions.map((value) => ({ value, label: t(`adjust.directions.${value}`) }))}
				/>
				<FormNumber
					autoFocus
					form={form}
					hint={t("adjust.after", {
						before: formatQuantity(item.stock),
						after: formatQuantity(sum([item.stock, Number.isFinite(typedQty) ? signed(typedQty) : 0])),
					})}
					label={t("adjust.qty")}
					name="qty"
					suffix={unitSuffix(item, currentLanguage())}
				/>
				<FormText
					form={form}
					hint={t(`adjust.examples.${direction}`)}
					label={t("adjust.reason")}
					name="reason"
				/>
			</Form>
		</Dialog>
	);
}
