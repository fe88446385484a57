import { currencySymbol } from "@pos/core/format";
import { receiptWording } from "@pos/core/locales/receipt";
import type { Currency } from "@pos/core/money";
import { type CashlessParts, cashlessMethods, leftToPay } from "@pos/core/selling/tender";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Columns, NumberField, Stack, Text } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";

export const isBadPart = (amount: number | null | undefined): boolean => !((amount ?? 0) >= 0);

interface SplitPaneProps {
	total: number;
	currency: Currency;
	parts: CashlessParts;
	onChange: (parts: CashlessParts) => void;
	onSubmit: () => void;
}

export function SplitPane({ total, currency, parts, onChange, onSubmit }: SplitPaneProps): ReactNode {
	const { t } = useTranslation("sale");
	const say = receiptWording(currentLanguage());
	const left = leftToPay(parts, total);
	return (
		<Stack gap="xs">
			<Columns minWidth={160}>
				{cashlessMethods.map((method) => (
					<NumberField
						autoFocus={method === "card"}
						error={isBadPart(parts[method]) ? t("payment.badAmount") : undefined}
						key={method}
						label={say(method)}
						onChange={(amount) => onChange({ ...parts, [method]: amount })}
						onSubmitEditing={onSubmit}
						prefix={currencySymbol(currency)}
						trailing={
							left > 0 &&
							!parts[method] && (
								<Button
									aria-label={`${t("payment.rest")}: ${say(method)}`}
									label={t("payment.rest")}
									onPress={() => onChange({ ...parts, [method]: left })}
									size="small"
									variant="ghost"
								/>
							)
						}
						value={parts[method]}
					/>
				))}
			</Columns>
			<Text color="muted" variant="caption">
				{t("payment.splitHint")}
			</Text>
		</Stack>
	);
}
