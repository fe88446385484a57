import type { CatalogItem } from "@pos/core/api/products";
import { formatMoney } from "@pos/core/format";
import { priceWithTax } from "@pos/core/money";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog, List, ListRow, SearchField, Skeleton } from "@/components/ui";
import { useCatalogSearch } from "@/services/sync/catalog";
import { useCompany } from "@/store/session";
import { AvailableBadge } from "./labels";

export function ProductChooser({
	onChoose,
	onClose,
}: {
	onChoose: (item: CatalogItem) => void;
	onClose: () => void;
}): ReactNode {
	const { t } = useTranslation("inquiries");
	const { currency } = useCompany();
	const [q, setQ] = useState("");
	const { items, loading, loadMore } = useCatalogSearch({ q });
	const choose = (item: CatalogItem): void => {
		onChoose(item);
		onClose();
	};
	return (
		<Dialog onClose={onClose} scroll={false} title={t("picker.title")}>
			<SearchField autoFocus label={t("picker.search")} onChange={setQ} value={q} />
			{loading ? (
				<Skeleton rows={4} />
			) : (
				<List
					empty={{ title: t("picker.empty"), message: t("picker.emptyHelp") }}
					items={items}
					keyOf={(item) => item.id}
					onEndReached={loadMore}
					renderItem={(item) => (
						<ListRow
							onPress={() => choose(item)}
							subtitle={item.internalCode}
							title={item.name}
							trailing={<AvailableBadge item={item} />}
							value={formatMoney(priceWithTax(item.price, item.taxRatePct), currency)}
						/>
					)}
				/>
			)}
		</Dialog>
	);
}
