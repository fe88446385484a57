import type { CatalogItem, Pack } from "@pos/core/api/products";
import SearchX from "lucide-react-native/icons/search-x";
import { type PropsWithChildren, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useKeyboardScanner } from "@/components/scan/useKeyboardScanner";
import { Dialog, List, Skeleton } from "@/components/ui";
import { useFocusOnOpen } from "@/lib/useFocusOnOpen";
import { findScanned, useCatalogSearch } from "@/services/sync/catalog";
import { ProductRow } from "./ProductRow";
import { emptySearch, ProductSearchBar } from "./ProductSearchBar";

interface ProductPickerProps {
	title?: string;
	/** `pack` is the pack whose barcode was scanned. The picker stays open until it is no longer rendered. */
	onPick: (item: CatalogItem, pack: Pack | null) => void;
	onClose: () => void;
}

/** Finds one product by search, camera or scanner, with no connection needed. */
export function ProductPicker({
	title,
	onPick,
	onClose,
	children,
}: PropsWithChildren<ProductPickerProps>): ReactNode {
	const { t } = useTranslation("sale");
	const [search, setSearch] = useState(emptySearch);
	const { items, key, loadMore, loading } = useCatalogSearch(search);

	const input = useRef<TextInput>(null);
	useFocusOnOpen(() => input.current?.focus());

	function pickScanned(code: string): void {
		const found = findScanned(code);
		if (found) onPick(found.item, found.pack);
		else setSearch({ q: code, mode: "barcode" });
	}
	useKeyboardScanner(pickScanned);

	return (
		<Dialog onClose={onClose} scroll={false} title={title ?? t("search.pick")}>
			<ProductSearchBar
				onChange={setSearch}
				onScan={pickScanned}
				onSubmit={() => search.q.trim() !== "" && items[0] && onPick(items[0], null)}
				ref={input}
				value={search}
			/>
			{children}
			{loading ? (
				<Skeleton rows={5} />
			) : (
				<List
					empty={{ icon: SearchX, title: t("search.nothing"), message: t("search.tryAgain") }}
					items={items}
					keyOf={(item) => item.id}
					onEndReached={loadMore}
					renderItem={(item) => <ProductRow item={item} onPress={() => onPick(item, null)} />}
					toTopOn={key}
				/>
			)}
		</Dialog>
	);
}
