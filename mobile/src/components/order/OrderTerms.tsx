import { formatQuantity } from "@pos/core/format";
import { Refusal } from "@pos/core/refusal";
import { atTodaysPrices, cartTypes } from "@pos/core/selling/cart";
import { exemptionOn, signingObstacle } from "@pos/core/selling/cart-pricing";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Sale } from "@/components/sale/useSale";
import { Banner, Button, PickerField, Row, Segmented, Stack, Switch } from "@/components/ui";
import { errorMessage } from "@/lib/errors";
import { useAppNavigation } from "@/navigation/types";
import { changeCart, editCart } from "@/store/cart";
import { useMay } from "@/store/session";
import { showDialog } from "@/store/till";

function SigningNotice({ obstacle }: { obstacle: Refusal }): ReactNode {
	const { t } = useTranslation("sale");
	const navigation = useAppNavigation();
	const mayFix = useMay("manage");
	return (
		<Stack gap="xs">
			<Banner message={errorMessage(obstacle)} tone="warning" />
			<Row wrap>
				<Button
					grow
					label={t("order.makeQuote")}
					onPress={() => changeCart({ type: "quote" })}
					size="small"
					variant="neutral"
				/>
				{mayFix && (
					<Button
						grow
						label={t("order.setUpKey")}
						onPress={() => navigation.navigate("TaxSettings")}
						size="small"
						variant="secondary"
					/>
				)}
			</Row>
		</Stack>
	);
}

function Origin({ sale: { cart, facts } }: { sale: Sale }): ReactNode {
	const { t } = useTranslation("sale");
	const { quote, hold } = cart;
	if (hold) return <Banner message={t("order.fromHold", { reference: hold.reference })} />;
	if (!quote) return null;
	if (quote.expired)
		return <Banner message={t("order.quoteExpired", { number: quote.number })} tone="warning" />;
	return (
		<Banner
			action={{
				label: t("order.todaysPrices"),
				onPress: () => editCart((now) => atTodaysPrices(now, facts.itemOf)),
			}}
			message={t("order.fromQuote", { number: quote.number })}
		/>
	);
}

/** The kind of document, who it is for, and where it came from. */
export function OrderTerms({
	sale,
	customerError,
}: {
	sale: Sale;
	customerError: string | undefined;
}): ReactNode {
	const { t } = useTranslation("sale");
	const { cart, facts } = sale;
	const exemption = facts.customer?.exemption;
	const applied = exemptionOn(cart, facts);
	const unsigned = cart.type !== "quote" && signingObstacle(facts.company, facts.now);
	const extent =
		exemption &&
		(exemption.points == null
			? t("order.exemptShare", { share: formatQuantity(exemption.pct ?? 0) })
			: t("order.exemptPoints", { points: formatQuantity(exemption.points) }));
	return (
		<Stack gap="xs">
			<Segmented
				label={t("order.type")}
				onChange={(type) => changeCart({ type })}
				options={cartTypes.map((value) => ({ value, label: t(`order.types.${value}`) }))}
				value={cart.type}
			/>
			{unsigned && <SigningNotice obstacle={unsigned} />}
			<PickerField
				error={customerError}
				hideLabel
				icon={User}
				label={t("customer.label")}
				onPress={() => showDialog({ kind: "customer" })}
				placeholder={t(cart.type === "invoice" ? "customer.pick" : "customer.optional")}
				text={facts.customer?.name}
			/>
			{(exemption || applied) && (
				<Switch
					error={applied instanceof Refusal ? errorMessage(applied) : undefined}
					hint={exemption ? `${exemption.number} · ${extent}` : undefined}
					label={t("order.useExemption")}
					// Only an invoice can carry an exemption.
					onChange={(useExemption) =>
						changeCart({ useExemption, type: cart.type === "ticket" ? "invoice" : cart.type })
					}
					value={applied !== null}
				/>
			)}
			<Origin sale={sale} />
		</Stack>
	);
}
