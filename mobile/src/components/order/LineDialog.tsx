import type { Line } from "@pos/core/api/documents";
import { amount, text } from "@pos/core/api/fields";
import { currencySymbol, formatMoney } from "@pos/core/format";
import { priceWithoutTax, priceWithTax, r2 } from "@pos/core/money";
import { type CartLine, withLine, withoutLine } from "@pos/core/selling/cart";
import type { CartRow } from "@pos/core/selling/cart-pricing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDiscountGate } from "@/components/sale/useDiscountGate";
import type { Sale } from "@/components/sale/useSale";
import { Button, Dialog, Form, FormNumber, FormText, useSubmit, useZodForm } from "@/components/ui";
import { editCart } from "@/store/cart";
import { closeDialog } from "@/store/till";

const schema = z.object({ price: amount.positive().min(0.01), description: text(200, 0) });

interface LineDialogProps {
	sale: Sale;
	row: CartRow;
	priced: Line;
	isNew: boolean | undefined;
}

/** A line's own price, typed with tax, and its own words: freight, a timber cut, an open-price item. */
export function LineDialog({ sale, row, priced, isNew }: LineDialogProps): ReactNode {
	const { t } = useTranslation(["sale", "common"]);
	const { line, item } = row;
	const { currency } = sale.priced;
	const { applyIfAllowed, approvalDialog } = useDiscountGate(sale);
	const shown = (price: number): number => r2(priceWithTax(price, priced.taxRatePct));
	const form = useZodForm(schema, {
		price: shown(priced.unitPrice) || undefined,
		description: priced.description,
	});

	/** The field shows two decimals, so a price that was left alone keeps the five that it has. */
	function priceFor(typed: number): CartLine["price"] {
		if (typed === shown(priced.unitPrice)) return line.price;
		if (typed === shown(row.listPrice)) return undefined;
		return { amount: priceWithoutTax(typed, priced.taxRatePct), currency };
	}
	const submit = useSubmit(form, async ({ price, description }) => {
		const changes = {
			price: priceFor(price),
			description: description === priced.description ? line.description : description || undefined,
		};
		if (await applyIfAllowed((cart) => withLine(cart, line.key, changes))) closeDialog();
	});
	function close(): void {
		closeDialog();
		if (isNew) editCart((cart) => withoutLine(cart, line.key));
	}

	return (
		<Dialog
			footer={<Button grow label={t(isNew ? "common:add" : "line.apply")} onPress={submit} />}
			onClose={close}
			size="small"
			title={t("line.edit")}
		>
			<Form form={form} onSubmit={submit}>
				<FormNumber
					autoFocus
					form={form}
					hint={
						item?.openPrice
							? undefined
							: t("line.listPrice", { price: formatMoney(shown(row.listPrice), currency) })
					}
					label={t("line.price")}
					name="price"
					prefix={currencySymbol(currency)}
				/>
				<FormText form={form} label={t("line.description")} name="description" />
			</Form>
			{approvalDialog}
		</Dialog>
	);
}
