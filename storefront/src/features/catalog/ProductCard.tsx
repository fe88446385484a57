import type { PublicProduct } from "@pos/core/api/storefront";
import { productPath } from "@pos/core/inquiries/links";
import { memo, type ReactNode } from "react";
import { Link } from "../../components/ui/Link";
import { ProductActions } from "./ProductActions";
import { Availability, Price, PriceNote } from "./ProductFacts";

export const ProductCard = memo(function ProductCard({ product }: { product: PublicProduct }): ReactNode {
	return (
		<li className="card flex flex-col gap-3 p-4">
			<Link className="group flex grow flex-col gap-2" href={productPath(product.id)}>
				<div className="flex grow items-baseline justify-between gap-3">
					<h2 className="line-clamp-3 font-semibold group-hover:underline">{product.name}</h2>
					<Price amount={product.priceWithTax} />
				</div>
				<div className="flex items-center gap-2">
					<Availability product={product} />
					<span className="min-w-0 flex-1 truncate text-xs text-textMuted">{product.internalCode}</span>
					<PriceNote product={product} />
				</div>
			</Link>
			<ProductActions product={product} />
		</li>
	);
});
