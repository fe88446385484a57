import { useInfiniteQuery } from "@tanstack/react-query";
import { PackageSearch } from "lucide-react";
import { type ReactNode, useEffect } from "react";
import { Badge } from "../../components/ui/Badge";
import { Button } from "../../components/ui/Button";
import { EmptyState, LoadFailure, Skeleton } from "../../components/ui/EmptyState";
import { type Filter, setFilter, usePageTitle, usePlace } from "../../lib/navigation";
import { useWords } from "../../locales/words";
import { callShop } from "../../services/api";
import { useLiveness } from "../../services/live";
import { listQuery, shop } from "../../services/queries";
import { openQuestion } from "../../store/question";
import { ProductCard } from "./ProductCard";
import { CategoryChips, SearchBox } from "./SearchControls";

/** Long enough to tell a finished search from a word that is still being typed. */
const MISS_SETTLES_MS = 1500;

function NothingFound({ q, category }: Filter): ReactNode {
	const { t } = useWords();
	useEffect(() => {
		if (q.trim().length < 3 || category) return;
		// Only the shop's statistics depend on this, so the customer is not told if it fails.
		const report = (): void => void callShop("/storefront/missed-searches", { q }).catch(() => undefined);
		const settled = setTimeout(report, MISS_SETTLES_MS);
		return () => clearTimeout(settled);
	}, [q, category]);
	return (
		<EmptyState icon={PackageSearch} text={q ? t("nothingFound", { q }) : t("nothingListed")}>
			{category && (
				<Button look="outline" onClick={() => setFilter({ q, category: "" })}>
					{t("searchEverywhere")}
				</Button>
			)}
			<Button onClick={() => openQuestion({ kind: "ask", searched: q })}>{t("askTitle")}</Button>
		</EmptyState>
	);
}

function Results(): ReactNode {
	const { t } = useWords();
	const place = usePlace();
	const list = useInfiniteQuery(listQuery(place));
	if (!list.data) return list.error ? <LoadFailure error={list.error} retry={list.refetch} /> : <Skeleton />;

	// A product added between two pages shifts the second, which then repeats a row.
	const products = [
		...new Map(list.data.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
	];
	if (products.length === 0) return list.isPlaceholderData ? <Skeleton /> : <NothingFound {...place} />;
	return (
		<>
			<p className="sr-only" role="status">
				{t("found", { count: products.length })}
			</p>
			<ul
				aria-busy={list.isPlaceholderData}
				aria-label={t("products")}
				className="grid grid-cols-[repeat(auto-fill,minmax(min(100%,20rem),1fr))] gap-3 transition-opacity delay-200 aria-busy:opacity-60"
			>
				{products.map((product) => (
					<ProductCard key={product.id} product={product} />
				))}
			</ul>
			{list.isFetchNextPageError ? (
				<LoadFailure error={list.error} retry={list.fetchNextPage} />
			) : (
				list.hasNextPage && (
					<Button disabled={list.isFetchingNextPage} look="outline" onClick={() => list.fetchNextPage()}>
						{t(list.isFetchingNextPage ? "loading" : "more")}
					</Button>
				)
			)}
			<Button
				className="self-center"
				look="quiet"
				onClick={() => openQuestion({ kind: "ask", searched: place.q })}
			>
				{t("notListed")}
			</Button>
		</>
	);
}

export function CatalogPage(): ReactNode {
	const { t } = useWords();
	const liveness = useLiveness();
	usePageTitle(shop.name);
	return (
		<>
			<div>
				<div className="flex items-center justify-between gap-2">
					<h1 className="text-2xl font-semibold tablet:text-4xl">{t("title")}</h1>
					{liveness === "live" && (
						<Badge tone="good">
							<span className="size-2 rounded-card bg-current" />
							{t("live")}
						</Badge>
					)}
				</div>
				<p className="mt-1 text-sm text-textMuted tablet:text-base">{t("tagline")}</p>
			</div>
			<SearchBox />
			<CategoryChips />
			<Results />
		</>
	);
}
