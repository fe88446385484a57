import { ShoppingCart } from "lucide-react";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/ui/EmptyState";
import { Stepper } from "../../components/ui/Stepper";
import { useWords } from "../../locales/words";
import { shop } from "../../services/queries";
import { setOrdered, useOrder } from "../../store/order";
import { Availability, Price } from "../catalog/ProductFacts";
import { RequestForm } from "../requests/RequestForm";
import { HoldSteps } from "./HoldSteps";
import { type PricedLine, usePricedOrder } from "./usePricedOrder";

function Line({ product, qty, amount, gone }: PricedLine): ReactNode {
	const { t } = useWords();
	const short = product.quantity !== undefined && qty > product.quantity;
	return (
		<li className="flex flex-col gap-2 p-4">
			<div className="flex items-baseline justify-between gap-3">
				<span className="font-medium">{product.name}</span>
				<Price amount={amount} />
			</div>
			<div className="flex items-center justify-between gap-2">
				<Stepper
					name={product.name}
					onChange={(changed) => setOrdered(product, gone ? 0 : changed)}
					value={qty}
				/>
				{!gone && <Availability product={product} />}
			</div>
			{(gone || short) && (
				<p className="text-sm text-warning-text" role="status">
					{t(gone ? "noLongerListed" : "overAvailable")}
				</p>
			)}
		</li>
	);
}

export function OrderPanel(): ReactNode {
	const { t } = useWords();
	const { lines, total } = usePricedOrder();
	if (lines.length === 0)
		return (
			<>
				<EmptyState icon={ShoppingCart} text={t("orderEmpty")} />
				<HoldSteps />
			</>
		);
	return (
		<>
			<div className="card">
				<ul className="divide-y divide-border">
					{lines.map((line) => (
						<Line key={line.product.id} {...line} />
					))}
				</ul>
				<div className="rounded-b-card border-t border-dashed border-controlBorder bg-cream p-4">
					<p className="flex flex-wrap items-baseline justify-between gap-x-3 font-semibold">
						{t("total")}
						<Price amount={total} className="text-xl" />
					</p>
					<p className="mt-1 text-sm text-textMuted">{t("totalHelp", { hours: shop.holdHours })}</p>
				</div>
			</div>
			<RequestForm
				action={t("sendOrder")}
				onSent={() => useOrder.setState({ lines: [] })}
				request={{ kind: "hold", lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })) }}
			/>
		</>
	);
}
