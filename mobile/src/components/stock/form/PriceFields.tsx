import { currencySymbol } from "@pos/core/format";
import { priceWithoutTax, priceWithTax, r2 } from "@pos/core/money";
import { type ReactNode, useEffect, useRef } from "react";
import { useController, useWatch } from "react-hook-form";
import { Columns, FormNumber, NumberField } from "@/components/ui";
import { useCompany } from "@/store/session";
import type { ProductForm } from "./productForm";

interface PriceFieldsProps {
	form: ProductForm;
	name: "price" | `packs.${number}.price`;
	labels: { withTax: string; withoutTax: string };
}

const converted = (value: number | null, convert: (amount: number) => number): number | null =>
	value !== null && Number.isFinite(value) ? convert(value) : value;

/** A price typed with or without tax, beside the other. The one that was typed holds when the rate changes. */
export function PriceFields({ form, name, labels }: PriceFieldsProps): ReactNode {
	const prefix = currencySymbol(useCompany().currency);
	const rate = useWatch({ control: form.control, name: "taxRatePct" }) ?? 0;
	const { value = null, onChange } = useController({ control: form.control, name }).field;
	const typedWithTax = useRef<number | null>(null);

	useEffect(() => {
		if (typedWithTax.current)
			onChange(converted(typedWithTax.current, (typed) => priceWithoutTax(typed, rate)));
	}, [rate, onChange]);

	return (
		<Columns minWidth={140}>
			<NumberField
				label={labels.withTax}
				onChange={(typed) => {
					typedWithTax.current = typed;
					onChange(converted(typed, (shelfPrice) => priceWithoutTax(shelfPrice, rate)));
				}}
				prefix={prefix}
				value={converted(value, (price) => r2(priceWithTax(price, rate)))}
			/>
			<FormNumber
				form={form}
				label={labels.withoutTax}
				name={name}
				onChange={() => {
					typedWithTax.current = null;
				}}
				prefix={prefix}
			/>
		</Columns>
	);
}
