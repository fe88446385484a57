import type { CatalogItem } from "@pos/core/api/products";
import { FlashList } from "@shopify/flash-list";
import PackagePlus from "lucide-react-native/icons/package-plus";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ComponentProps, memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ProductRow } from "@/components/catalog/ProductRow";
import { EmptyState, Skeleton, Stack, useWide } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { type CatalogQuery, useCatalogSearch } from "@/services/sync/catalog";
import { useConnection } from "@/services/sync/connection";
import { useMay } from "@/store/session";
import { ProductCard } from "./ProductCard";
import { addProduct } from "./tillActions";
import { useListFromTop } from "./useListFromTop";

/** The rail, the order panel and the margins, and the least that a card needs. */
const BESIDE_CARDS = 520;
const CARD_WIDTH = 225;

/** About one row. Each key press draws these cards too. */
const DRAWN_AHEAD = 100;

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

const keyOf = (item: CatalogItem): string => item.id;

const renderCard = ({ item }: { item: CatalogItem }): ReactElement => (
	<View style={styles.tile}>
		<ProductCard item={item} />
	</View>
);

const renderRow = ({ item }: { item: CatalogItem }): ReactElement => (
	<View style={styles.row}>
		<ProductRow item={item} onPress={addProduct} />
	</View>
);

/** Cards on a wide screen and rows on a phone. Pressing one adds it. */
export const CatalogResults = memo(function CatalogResults(props: CatalogResultsProps): ReactNode {
	const { width } = useWindowDimensions();
	const wide = useWide();
	const columns = wide ? Math.max(2, Math.floor((width - BESIDE_CARDS) / CARD_WIDTH)) : 1;
	const empty = useEmptyState(props);
	const { items, loadMore, loading } = useCatalogSearch(props.query);
	const list = useListFromTop<CatalogItem>(props.query);
	return (
		<Stack grow style={wide && styles.grid}>
			<FlashList
				{...list}
				data={items}
				drawDistance={DRAWN_AHEAD}
				key={columns}
				keyExtractor={keyOf}
				ListEmptyComponent={loading ? <Skeleton rows={5} /> : <EmptyState {...empty} />}
				numColumns={columns}
				onEndReached={loadMore}
				renderItem={wide ? renderCard : renderRow}
			/>
		</Stack>
	);
});

const styles = StyleSheet.create((theme) => ({
	grid: { marginHorizontal: -theme.space.sm / 2 },
	tile: { flexGrow: 1, paddingHorizontal: theme.space.sm / 2, paddingBottom: theme.space.sm },
	row: { paddingBottom: theme.space.xs },
}));
