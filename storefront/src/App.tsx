import { Store } from "lucide-react";
import { type ReactNode, useEffect } from "react";
import { EmptyState } from "./components/ui/EmptyState";
import { CatalogPage } from "./features/catalog/CatalogPage";
import { ProductPage } from "./features/catalog/ProductPage";
import { OrderPanel } from "./features/order/OrderPanel";
import { AskDialog } from "./features/requests/AskDialog";
import { MyRequestsPage } from "./features/requests/MyRequestsPage";
import { RequestPage } from "./features/requests/RequestPage";
import { NarrowPage } from "./layouts/NarrowPage";
import { ShopLayout } from "./layouts/ShopLayout";
import { ShoppingLayout } from "./layouts/ShoppingLayout";
import { usePlace } from "./lib/navigation";
import { useWords } from "./locales/words";
import { seed } from "./services/queries";

function Closed(): ReactNode {
	const { t } = useWords();
	return (
		<NarrowPage title={t("closedTitle")}>
			<EmptyState icon={Store} text={t("closedHelp")} />
		</NarrowPage>
	);
}

function Page(): ReactNode {
	const { section, id } = usePlace();
	const { t } = useWords();
	if (section === "s") return <RequestPage key={id} token={id} />;
	if (section === "solicitudes") return <MyRequestsPage />;
	if (!seed.shop?.enabled) return <Closed />;
	if (section === "pedido")
		return (
			<NarrowPage title={t("orderTitle")}>
				<OrderPanel />
			</NarrowPage>
		);
	return (
		<ShoppingLayout>{section === "p" ? <ProductPage id={id} key={id} /> : <CatalogPage />}</ShoppingLayout>
	);
}

export function App(): ReactNode {
	const { language } = useWords();
	useEffect(() => {
		document.documentElement.lang = language;
	}, [language]);

	if (!seed.shop)
		return (
			<main>
				<Closed />
			</main>
		);
	return (
		<ShopLayout>
			<Page />
			<AskDialog />
		</ShopLayout>
	);
}
