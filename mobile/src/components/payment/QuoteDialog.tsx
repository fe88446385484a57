import { day } from "@pos/core/api/fields";
import { addDays } from "@pos/core/calendar";
import { formatMoney } from "@pos/core/format";
import { DEFAULT_QUOTE_DAYS } from "@pos/core/selling/terms";
import { shopDay } from "@pos/core/time";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useEnterKey } from "@/components/sale/useEnterKey";
import type { Sale } from "@/components/sale/useSale";
import {
	Button,
	Card,
	Chips,
	Dialog,
	Form,
	FormDate,
	KeyValue,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { closeDialog } from "@/store/till";
import { useIssue } from "./useIssue";

const USUAL_DAYS = [8, DEFAULT_QUOTE_DAYS, 30];

const schema = z.object({ validUntil: day });

export function QuoteDialog({ sale }: { sale: Sale }): ReactNode {
	const { t } = useTranslation(["sale", "common"]);
	const { issue, sending, approvalDialog } = useIssue(sale);
	const inDays = (days: number): string => addDays(shopDay(sale.facts.now), days);
	const form = useZodForm(schema, { validUntil: inDays(DEFAULT_QUOTE_DAYS) });
	const validUntil = useWatch({ control: form.control, name: "validUntil" });
	const submit = useSubmit(form, issue);
	useEnterKey(submit, 1);
	return (
		<Dialog
			footer={
				<Button
					grow
					label={t("common:save")}
					loading={sending}
					onPress={submit}
					size="large"
					testID="confirm"
				/>
			}
			onClose={() => sending || closeDialog()}
			size="small"
			title={t("order.saveQuote")}
		>
			<Card padding="sm" surface="cream">
				<KeyValue
					label={t("order.lines", { count: sale.cart.lines.length })}
					strong
					value={formatMoney(sale.priced.total, sale.priced.currency)}
				/>
			</Card>
			<Form form={form} guard={false} onSubmit={submit}>
				<FormDate form={form} label={t("payment.validUntil")} name="validUntil" />
				<Chips
					label={t("payment.usualDays")}
					onChange={(value) => form.setValue("validUntil", value, { shouldValidate: true })}
					options={USUAL_DAYS.map((count) => ({ value: inDays(count), label: t("payment.days", { count }) }))}
					value={validUntil}
					wrap
				/>
			</Form>
			{approvalDialog}
		</Dialog>
	);
}
