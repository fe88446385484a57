import { inquiryLimits } from "@pos/core/inquiries/limits";
import type { ReactNode } from "react";
import { Notice } from "../components/ui/Notice";
import { OrderBar } from "../features/order/OrderBar";
import { OrderPanel } from "../features/order/OrderPanel";
import { useWords } from "../locales/words";
import { useLiveness, useLiveProducts } from "../services/live";
import { useOrder } from "../store/order";

/** Products on the left and the order on the right; on a narrow screen, a bar that leads to the order. */
export function ShoppingLayout({ children }: { children: ReactNode }): ReactNode {
	const { t } = useWords();
	useLiveProducts();
	const liveness = useLiveness();
	const orderIsFull = useOrder((order) => order.lines.length >= inquiryLimits.lines);
	return (
		<div className="flex items-start gap-8">
			<div className="flex min-w-0 grow flex-col gap-3">
				{liveness === "lost" && <Notice tone="warning">{t("notLive")}</Notice>}
				{orderIsFull && <Notice tone="info">{t("orderFull", { max: inquiryLimits.lines })}</Notice>}
				{children}
			</div>
			<section
				aria-label={t("orderTitle")}
				className="sticky top-4 -m-1 hidden max-h-[calc(100dvh-9rem)] w-88 shrink-0 flex-col gap-4 overflow-y-auto p-1 desktop:flex"
			>
				<h2 className="text-xl font-semibold">{t("orderTitle")}</h2>
				<OrderPanel />
			</section>
			<OrderBar />
		</div>
	);
}
