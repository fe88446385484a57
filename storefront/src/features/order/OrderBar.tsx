import { formatMoney } from "@pos/core/format";
import { ShoppingCart } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "../../components/ui/Link";
import { ORDER_PATH } from "../../lib/navigation";
import { useWords } from "../../locales/words";
import { shop } from "../../services/queries";
import { usePricedOrder } from "./usePricedOrder";

export function OrderBar(): ReactNode {
	const { t } = useWords();
	const { lines, total } = usePricedOrder();
	if (lines.length === 0) return null;
	return (
		<div className="fixed inset-x-0 bottom-0 z-10 border-t border-border bg-cream px-4 pt-3 pb-[max(0.75rem,env(safe-area-inset-bottom))] desktop:hidden">
			<Link
				className="mx-auto flex min-h-14 max-w-xl items-center gap-2 rounded-control bg-brand px-4 font-semibold text-textOnBrand active:bg-brandDeep"
				href={ORDER_PATH}
			>
				<ShoppingCart size={20} />
				<span className="grow">{t("seeOrder", { count: lines.length })}</span>
				{total > 0 && formatMoney(total, shop.currency)}
			</Link>
		</div>
	);
}
