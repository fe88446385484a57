import { Search, X } from "lucide-react";
import { type FormEvent, type ReactNode, useEffect, useRef, useState } from "react";
import { setFilter, usePlace } from "../../lib/navigation";
import { useWords } from "../../locales/words";
import { shop } from "../../services/queries";

const TYPING_PAUSE_MS = 180;

export function SearchBox(): ReactNode {
	const { t } = useWords();
	const { q } = usePlace();
	const [typed, setTyped] = useState<string | null>(null);
	const input = useRef<HTMLInputElement>(null);

	useEffect(() => {
		if (typed === null) return;
		const pause = setTimeout(() => {
			setFilter({ ...usePlace.getState(), q: typed });
			setTyped(null);
		}, TYPING_PAUSE_MS);
		return () => clearTimeout(pause);
	}, [typed]);

	const putKeyboardAway = (event: FormEvent): void => {
		event.preventDefault();
		input.current?.blur();
	};
	const clear = (): void => {
		setTyped("");
		input.current?.focus();
	};
	return (
		<search className="sticky top-0 z-10 -mx-1 -my-2 bg-page px-1 py-2">
			<form className="relative" onSubmit={putKeyboardAway}>
				<Search className="pointer-events-none absolute top-3.5 left-4" size={20} />
				<input
					aria-label={t("search")}
					autoComplete="off"
					className="h-12 w-full rounded-control border border-controlBorder bg-card px-12 placeholder:text-textMuted [&::-webkit-search-cancel-button]:hidden"
					maxLength={80}
					onChange={(event) => setTyped(event.target.value)}
					placeholder={t("searchHint")}
					ref={input}
					type="search"
					value={typed ?? q}
				/>
				{(typed ?? q) && (
					<button
						aria-label={t("clearSearch")}
						className="absolute top-0 right-0 grid size-12 place-items-center active:text-brand"
						onClick={clear}
						type="button"
					>
						<X size={20} />
					</button>
				)}
			</form>
		</search>
	);
}

export function CategoryChips(): ReactNode {
	const { t } = useWords();
	const { q, category: chosen } = usePlace();
	if (shop.categories.length === 0) return null;
	return (
		<nav
			aria-label={t("categories")}
			className="-mx-4 -my-1 flex gap-2 overflow-x-auto px-4 py-1 [scrollbar-width:thin] tablet:-mx-1 tablet:px-1"
		>
			{["", ...shop.categories].map((category) => (
				<button
					aria-pressed={category === chosen}
					className="min-h-11 shrink-0 rounded-control border border-controlBorder bg-card px-4 text-sm font-medium text-textSoft hover:bg-brandTint active:bg-brandTint aria-pressed:border-brand aria-pressed:bg-brandTint aria-pressed:text-brand"
					key={category}
					onClick={() => setFilter({ q, category })}
					type="button"
				>
					{category || t("allCategories")}
				</button>
			))}
		</nav>
	);
}
