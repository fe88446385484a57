import { percent } from "@pos/core/api/fields";
import { formatMoney, formatQuantity } from "@pos/core/format";
import { r2 } from "@pos/core/money";
import { type Cart, withLine } from "@pos/core/selling/cart";
import { priceCart } from "@pos/core/selling/cart-pricing";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDiscountGate } from "@/components/sale/useDiscountGate";
import type { Sale } from "@/components/sale/useSale";
import {
	Button,
	Card,
	Chips,
	Dialog,
	Form,
	FormNumber,
	KeyValue,
	Text,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { editCart } from "@/store/cart";
import { useUser } from "@/store/session";
import { closeDialog } from "@/store/till";

const USUAL_PERCENTS = [5, 10, 15, 20];

const schema = z.object({ percent: percent.overwrite(r2).nullable() });

/** For one line, or with no key for the whole sale. Past the user's limit nothing is applied without a PIN. */
export function DiscountDialog({ sale, lineKey }: { sale: Sale; lineKey: number | undefined }): ReactNode {
	const { t } = useTranslation("sale");
	const user = useUser();
	const { applyIfAllowed, approvalDialog } = useDiscountGate(sale);
	const row = sale.priced.rows.find(({ line }) => line.key === lineKey);
	const current = (row ? row.line : sale.cart).discountPct || null;
	const form = useZodForm(schema, { percent: current });
	const typed = useWatch({ control: form.control, name: "percent" });

	const discounted =
		(discountPct: number) =>
		(cart: Cart): Cart =>
			row ? withLine(cart, row.line.key, { discountPct }) : { ...cart, discountPct };
	const submit = useSubmit(form, async (values) => {
		if (await applyIfAllowed(discounted(values.percent ?? 0))) closeDialog();
	});
	function remove(): void {
		editCart(discounted(0));
		closeDialog();
	}
	const preview = priceCart(
		discounted(schema.safeParse({ percent: typed }).data?.percent ?? 0)(sale.cart),
		sale.facts,
	);

	return (
		<Dialog
			footer={
				<>
					{current !== null && (
						<Button grow label={t("discount.remove")} onPress={remove} variant="neutral" />
					)}
					<Button grow label={t("line.apply")} onPress={submit} />
				</>
			}
			onClose={closeDialog}
			size="small"
			title={t(row ? "line.discount" : "discount.title")}
		>
			{row?.priced && <Text color="soft">{row.priced.description}</Text>}
			<Form form={form} guard={false} onSubmit={submit}>
				<FormNumber
					autoFocus
					form={form}
					hint={
						user.role === "owner"
							? undefined
							: t("discount.limit", { limit: formatQuantity(user.maxDiscountPct) })
					}
					label={t("discount.percent")}
					name="percent"
					suffix="%"
				/>
				<Chips
					label={t("discount.usual")}
					onChange={(value) => form.setValue("percent", value, { shouldValidate: true })}
					options={USUAL_PERCENTS.map((value) => ({ value, label: `${value} %` }))}
					value={typed}
					wrap
				/>
			</Form>
			<Card padding="sm" surface="cream">
				<KeyValue
					label={t("discount.newTotal")}
					strong
					value={formatMoney(preview.total, preview.currency)}
				/>
			</Card>
			{approvalDialog}
		</Dialog>
	);
}
