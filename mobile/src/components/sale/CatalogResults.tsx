import PackagePlus from "lucide-react-native/icons/package-plus";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ComponentProps, memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { type EmptyState, List, Skeleton, Stack, useWide } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { type CatalogQuery, useCatalogSearch } from "@/services/sync/catalog";
import { useConnection } from "@/services/sync/connection";
import { useMay } from "@/store/session";
import { ProductCard } from "./ProductCard";
import { SaleRow } from "./SaleRow";

/** The rail, the order panel and the margins, and the least that a card needs. */
const BESIDE_CARDS = 520;
const CARD_WIDTH = 225;

interface CatalogResultsProps {
	query: CatalogQuery;
	onCategory: (category: null) => void;
}

function useEmptyState({
	query: { q, category },
	onCategory,
}: CatalogResultsProps): ComponentProps<typeof EmptyState> {
	const { t } = useTranslation(["sale", "common"]);
	const navigation = useAppNavigation();
	const mayAdd = useMay("keepStock");
	const { online, asOf, retry } = useConnection();
	if (!online && asOf === null) {
		return {
			icon: WifiOff,
			title: t("search.notDownloaded"),
			message: t("search.connectOnce"),
			action: { label: t("common:retry"), onPress: retry },
		};
	}
	if (q.trim() !== "" || category) {
		const action = category ? { label: t("search.everywhere"), onPress: () => onCategory(null) } : undefined;
		return { icon: SearchX, title: t("search.nothing"), message: t("search.tryAgain"), action };
	}
	return {
		icon: PackagePlus,
		title: t("search.noProducts"),
		message: t(mayAdd ? "search.addFirst" : "search.askForProducts"),
		action: mayAdd
			? { label: t("product.create"), onPress: () => navigation.navigate("ProductForm") }
			: undefined,
	};
}

/** Cards on a wide screen and rows on a phone. Pressing one adds it. */
export const CatalogResults = memo(function CatalogResults(props: CatalogResultsProps): ReactNode {
	const { width } = useWindowDimensions();
	const wide = useWide();
	const empty = useEmptyState(props);
	const { items, key, loadMore, loading } = useCatalogSearch(props.query);
	if (loading) {
		return (
			<Stack grow>
				<Skeleton rows={5} />
			</Stack>
		);
	}
	return (
		<List
			empty={empty}
			items={items}
			keyOf={(item) => item.id}
			numColumns={wide ? Math.max(2, Math.floor((width - BESIDE_CARDS) / CARD_WIDTH)) : 1}
			onEndReached={loadMore}
			renderItem={(item) => (wide ? <ProductCard item={item} /> : <SaleRow item={item} />)}
			toTopOn={key}
		/>
	);
});
