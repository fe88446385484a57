import type { PublicProduct } from "@pos/core/api/storefront";
import { inquiryLimits } from "@pos/core/inquiries/limits";
import { Bell, Check } from "lucide-react";
import type { ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { Stepper } from "../../components/ui/Stepper";
import { useWords } from "../../locales/words";
import { setOrdered, useOrder } from "../../store/order";
import { openQuestion } from "../../store/question";

export function ProductActions({ product }: { product: PublicProduct }): ReactNode {
	const { t } = useWords();
	const ordered = useOrder(({ lines }) => lines.find((line) => line.product.id === product.id)?.qty);
	const orderIsFull = useOrder(({ lines }) => lines.length >= inquiryLimits.lines);

	if (ordered)
		return (
			<div className="flex flex-wrap items-center justify-between gap-2">
				<Stepper name={product.name} onChange={(qty) => setOrdered(product, qty)} value={ordered} />
				<span className="flex items-center gap-1 text-sm font-medium text-good-text" role="status">
					<Check size={18} />
					{t("inOrder")}
				</span>
			</div>
		);
	return (
		<div className="flex gap-2">
			<Button className="shrink-0" look="quiet" onClick={() => openQuestion({ kind: "ask", product })}>
				{t("ask")}
			</Button>
			{product.availability === "out" ? (
				<Button className="grow" look="outline" onClick={() => openQuestion({ kind: "notify", product })}>
					<Bell />
					{t("notify")}
				</Button>
			) : (
				<Button
					className="grow"
					disabled={orderIsFull}
					onClick={() => setOrdered(product, Math.min(1, product.quantity ?? 1))}
				>
					{t("hold")}
				</Button>
			)}
		</div>
	);
}
