import type { CatalogItem } from "@pos/core/api/products";
import PackagePlus from "lucide-react-native/icons/package-plus";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ComponentProps, memo, type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { CategoryChips } from "@/components/catalog/CategoryChips";
import { ProductRow } from "@/components/catalog/ProductRow";
import { emptySearch, type ProductSearch, ProductSearchBar } from "@/components/catalog/ProductSearchBar";
import { StaleBanner } from "@/components/sync/StaleBanner";
import { SyncPill } from "@/components/sync/SyncPill";
import { type EmptyState, List, Row, Skeleton, Stack, useWide } from "@/components/ui";
import { isDesktop } from "@/devices/enterKey";
import { useAppNavigation } from "@/navigation/types";
import { findScanned, useCatalogSearch, useCategories } from "@/services/sync/catalog";
import { useConnection } from "@/services/sync/connection";
import { useMay } from "@/store/session";
import { ProductCard } from "./ProductCard";
import { addProduct, addScanned } from "./tillActions";

/** The rail, the order panel and the margins, and the least that a card needs. */
const BESIDE_CARDS = 520;
const CARD_WIDTH = 225;

const BARCODE = /^\d{8,14}$/;

const keyOf = (item: CatalogItem): string => item.id;

type Empty = ComponentProps<typeof EmptyState>;

function useEmptyState(q: string, category: string | null, showAll: () => void): Empty {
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
	if (q.trim() !== "" || category !== null) {
		const action = category === null ? undefined : { label: t("search.everywhere"), onPress: showAll };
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

interface ResultsProps {
	items: CatalogItem[];
	empty: Empty;
	loadMore: () => void;
}

function Results({ items, empty, loadMore }: ResultsProps): ReactNode {
	const { width } = useWindowDimensions();
	const wide = useWide();
	const columns = wide ? Math.max(2, Math.floor((width - BESIDE_CARDS) / CARD_WIDTH)) : 1;
	return (
		<List
			empty={empty}
			items={items}
			keyOf={keyOf}
			numColumns={columns}
			onEndReached={loadMore}
			renderItem={(item) =>
				wide ? <ProductCard item={item} /> : <ProductRow item={item} onPress={addProduct} />
			}
		/>
	);
}

/** Search and results. Enter adds the best match, and in an empty field it calls `onEnter`. */
export const CatalogPane = memo(function CatalogPane({ onEnter }: { onEnter: () => void }): ReactNode {
	const wide = useWide();
	const hasCategories = useCategories().length > 0;
	const [search, setSearch] = useState<ProductSearch>(emptySearch);
	const [category, setCategory] = useState<string | null>(null);
	const { items, loadMore, loading } = useCatalogSearch({ ...search, category });
	// A scanner types faster than results can be drawn, and no key may wait for them.
	const shown = useDeferredValue(items);
	const empty = useEmptyState(search.q, category, () => setCategory(null));

	function submit(): void {
		const code = search.q.trim();
		if (code === "") onEnter();
		// Part of a barcode could be any product's, so a barcode must match whole.
		else if (findScanned(code) || BARCODE.test(code)) addScanned(code);
		else if (items[0]) addProduct(items[0]);
		else return;
		setSearch({ ...search, q: "" });
	}

	return (
		<Stack grow>
			<ProductSearchBar
				autoFocus={isDesktop}
				onChange={setSearch}
				onScan={addScanned}
				onSubmit={submit}
				value={search}
			/>
			{(wide || hasCategories) && (
				<Row>
					<Stack grow>
						<CategoryChips onChange={setCategory} value={category} />
					</Stack>
					{wide && <SyncPill />}
				</Row>
			)}
			<StaleBanner />
			{loading || (shown.length === 0 && items.length > 0) ? (
				<Stack grow>
					<Skeleton rows={5} />
				</Stack>
			) : (
				<Results empty={empty} items={shown} loadMore={loadMore} />
			)}
		</Stack>
	);
});
