import { callLink, formatContact, STOREFRONT_PATH } from "@pos/core/inquiries/links";
import { Hammer, Languages, MapPin, Phone, ReceiptText } from "lucide-react";
import type { ReactNode } from "react";
import { Button, buttonClass } from "../components/ui/Button";
import { Link } from "../components/ui/Link";
import { MY_REQUESTS_PATH } from "../lib/navigation";
import { useWords } from "../locales/words";
import { shop } from "../services/queries";
import { useVisitor } from "../store/visitor";

const width = "mx-auto w-full max-w-7xl px-4 tablet:px-6";

function Header(): ReactNode {
	const { t } = useWords();
	const hasRequests = useVisitor((visitor) => visitor.tokens.length > 0);
	const phone = formatContact(shop.phone);
	return (
		<header className="bg-cream text-brand">
			{shop.practice && (
				<p className="bg-brandDeep py-1 text-center text-xs text-textOnBrand">{t("practice")}</p>
			)}
			<div className={`${width} flex items-center py-3`}>
				<Link className="mr-auto flex min-h-12 min-w-0 items-center gap-3" href={STOREFRONT_PATH}>
					{shop.logoUrl ? (
						<img alt="" className="h-12 max-w-20 shrink-0 object-contain" src={shop.logoUrl} />
					) : (
						<Hammer className="shrink-0" size={32} />
					)}
					<span className="min-w-0">
						<span className="line-clamp-2 text-lg leading-tight font-semibold large:text-xl">
							{shop.name}
						</span>
						<span className="line-clamp-1 text-xs">{shop.address}</span>
					</span>
				</Link>
				{hasRequests && (
					<Link
						aria-label={t("myRequests")}
						className={`${buttonClass("quiet")} shrink-0`}
						href={MY_REQUESTS_PATH}
					>
						<ReceiptText />
						<span className="hidden tablet:inline">{t("myRequests")}</span>
					</Link>
				)}
				<a
					aria-label={t("call", { phone })}
					className={`${buttonClass("quiet")} -mr-3 shrink-0`}
					href={callLink(shop.phone)}
				>
					<Phone />
					<span className="hidden tablet:inline">{phone}</span>
				</a>
			</div>
		</header>
	);
}

function Footer(): ReactNode {
	const { t, language } = useWords();
	const other = language === "es" ? "en" : "es";
	return (
		<footer className="border-t border-border pt-6 pb-24 text-sm text-textMuted desktop:pb-6">
			<div className={`${width} flex flex-wrap items-center justify-between gap-3`}>
				<p className="flex gap-2">
					<MapPin className="shrink-0" size={18} />
					<span>
						<strong className="block font-semibold text-textSoft">{shop.name}</strong>
						{shop.address} · <span className="whitespace-nowrap">{formatContact(shop.phone)}</span>
					</span>
				</p>
				<Button
					className="-mx-3"
					lang={other}
					look="quiet"
					onClick={() => useVisitor.setState({ language: other })}
				>
					<Languages />
					{t("otherLanguage")}
				</Button>
			</div>
		</footer>
	);
}

export function ShopLayout({ children }: { children: ReactNode }): ReactNode {
	return (
		<div className="flex min-h-dvh flex-col">
			<Header />
			<main className={`${width} grow pt-4 pb-8 tablet:pt-8`}>{children}</main>
			<Footer />
		</div>
	);
}
