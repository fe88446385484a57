import { formatMoney } from "@pos/core/format";
import { r2 } from "@pos/core/money";
import type { Closing } from "@pos/core/selling/checkout";
import { cashDue } from "@pos/core/selling/payments";
import { type CashlessParts, leftToPay, splitPayments } from "@pos/core/selling/tender";
import { shopDay } from "@pos/core/time";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { wordShortage } from "@/components/order/shortageWords";
import { useEnterKey } from "@/components/sale/useEnterKey";
import type { Sale } from "@/components/sale/useSale";
import { Banner, Button, Card, Dialog, KeyValue, Row, Stack, Text, useWide } from "@/components/ui";
import { errorMessage, isRefusal } from "@/lib/errors";
import { closeDialog } from "@/store/till";
import { CashPane, readTendered } from "./CashPane";
import { CreditPane, readCreditDays } from "./CreditPane";
import { MethodChoice, type WayToPay } from "./MethodChoice";
import { isBadPart, SplitPane } from "./SplitPane";
import { useIssue } from "./useIssue";
import { WarningList } from "./WarningList";

const USUAL_CREDIT_DAYS = 30;

/** Opens on exact cash, so that Enter alone confirms the usual sale. */
export function PaymentDialog({ sale }: { sale: Sale }): ReactNode {
	const { t } = useTranslation("sale");
	const wide = useWide();
	const { issue, sending, approvalDialog } = useIssue(sale);
	const [way, setWay] = useState<WayToPay>("cash");
	const [cashText, setCashText] = useState("");
	const [parts, setParts] = useState<CashlessParts>({});
	const [days, setDays] = useState<number | null>(USUAL_CREDIT_DAYS);
	const [failure, setFailure] = useState<{ error: unknown; entry: string } | null>(null);

	const { cart, facts, shortages } = sale;
	const { total, currency } = sale.priced;
	const terms = { currency, cashRounding: facts.company.cashRounding };
	const inCash = way === "cash" ? total : way === "split" ? Math.max(0, leftToPay(parts, total)) : 0;
	const due = cashDue(inCash, terms);
	const tendered = inCash > 0 ? readTendered(cashText, due) : undefined;
	// A refusal is about what was entered, and goes when that changes.
	const entry = JSON.stringify([way, cashText, parts, days]);
	const error = failure?.entry === entry ? failure.error : undefined;
	const tooLittle = isRefusal(error as unknown, "cash_too_little");

	/** Null while a field shows that it cannot be read. */
	function closing(): Closing | null {
		if (way === "credit")
			return readCreditDays(days) ? { paymentMethod: way, creditDays: readCreditDays(days) } : null;
		if (tendered === null) return null;
		if (way !== "split") return { paymentMethod: way, cashTendered: tendered };
		return Object.values(parts).some(isBadPart)
			? null
			: { payments: splitPayments(parts, total), cashTendered: tendered };
	}
	function confirm(): void {
		const chosen = closing();
		setFailure(null);
		if (chosen) issue(chosen).catch((thrown: unknown) => setFailure({ error: thrown, entry }));
	}
	useEnterKey(confirm, 1);

	const methods = <MethodChoice offersCredit={cart.type === "invoice"} onChange={setWay} value={way} />;
	const cashError = tendered === null ? t("payment.badAmount") : tooLittle ? errorMessage(error) : undefined;
	return (
		<Dialog
			footer={
				<Stack gap="xs" grow>
					{error !== undefined && !tooLittle && <Banner message={errorMessage(error)} tone="bad" />}
					<Button
						label={t(way === "credit" ? "payment.confirmCredit" : "payment.confirm")}
						loading={sending}
						onPress={confirm}
						size="large"
						testID="confirm"
					/>
				</Stack>
			}
			onClose={() => sending || closeDialog()}
			size="large"
			title={`${t("payment.title")} · ${t(`order.types.${cart.type}`)}`}
		>
			<WarningList
				messages={[...shortages].map(
					([id, shortage]) => `${facts.itemOf(id)?.name}: ${wordShortage(shortage)}`,
				)}
			/>
			<Row align="start" gap="lg">
				{wide && methods}
				<Stack grow style={wide && styles.steady}>
					<Card gap="xxs" padding="sm" surface="cream">
						{facts.customer && <KeyValue label={t("customer.label")} value={facts.customer.name} />}
						<KeyValue
							label={t("payment.toPay")}
							strong
							testID="to-pay"
							value={formatMoney(total, currency)}
						/>
						{inCash > 0 && due !== r2(total) && (
							<KeyValue
								label={t(due === r2(inCash) ? "payment.cashDue" : "payment.rounded")}
								testID="cash-due"
								value={formatMoney(due, currency)}
							/>
						)}
					</Card>
					{!wide && methods}
					{way === "split" && (
						<SplitPane
							currency={currency}
							onChange={setParts}
							onSubmit={confirm}
							parts={parts}
							total={total}
						/>
					)}
					{inCash > 0 && (
						<CashPane
							alone={way === "cash"}
							amount={inCash}
							error={cashError}
							onEdit={setCashText}
							onSubmit={confirm}
							terms={terms}
							text={cashText}
						/>
					)}
					{way === "credit" && (
						<CreditPane days={days} onChange={setDays} onSubmit={confirm} today={shopDay(facts.now)} />
					)}
					{(way === "card" || way === "transfer" || way === "sinpe") && (
						<Text color="soft">{t(`payment.hints.${way}`)}</Text>
					)}
				</Stack>
			</Row>
			{approvalDialog}
		</Dialog>
	);
}

// The dialog keeps its height, so the methods and the button stay under the finger.
const styles = StyleSheet.create({ steady: { minHeight: 420 } });
