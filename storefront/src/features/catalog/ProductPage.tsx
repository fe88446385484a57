import { useQuery } from "@tanstack/react-query";
import { PackageSearch } from "lucide-react";
import type { ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { EmptyState, LoadFailure, Skeleton } from "../../components/ui/EmptyState";
import { WhatsAppShare } from "../../components/ui/WhatsAppShare";
import { NarrowPage } from "../../layouts/NarrowPage";
import { useWords } from "../../locales/words";
import { isGone } from "../../services/api";
import { productQuery } from "../../services/queries";
import { openQuestion } from "../../store/question";
import { HoldSteps } from "../order/HoldSteps";
import { ProductActions } from "./ProductActions";
import { Availability, Price, PriceNote } from "./ProductFacts";

export function ProductPage({ id }: { id: string }): ReactNode {
	const { t, explain } = useWords();
	const { data: product, error, refetch } = useQuery(productQuery(id));

	if (error && isGone(error))
		return (
			<NarrowPage title={t("products")}>
				<EmptyState icon={PackageSearch} text={explain(error)}>
					<Button onClick={() => openQuestion({ kind: "ask" })}>{t("askTitle")}</Button>
				</EmptyState>
			</NarrowPage>
		);
	if (!product)
		return (
			<NarrowPage title={t("products")}>
				{error ? <LoadFailure error={error} retry={refetch} /> : <Skeleton />}
			</NarrowPage>
		);
	return (
		<NarrowPage title={product.name}>
			<p className="-mt-3 text-sm text-textMuted">{t("code", { code: product.internalCode })}</p>
			<div className="card flex flex-col gap-5 p-4 large:p-6">
				<div className="flex flex-wrap items-start justify-between gap-2">
					<p className="flex flex-col items-start">
						<Price amount={product.priceWithTax} className="text-4xl" />
						<PriceNote product={product} />
					</p>
					<span role="status">
						<Availability product={product} />
					</span>
				</div>
				<ProductActions product={product} />
			</div>
			<div className="desktop:hidden">{product.availability !== "out" && <HoldSteps />}</div>
			<WhatsAppShare label={t("share")} text={product.name} />
		</NarrowPage>
	);
}
