import { STOREFRONT_PATH } from "@pos/core/inquiries/links";
import { ArrowLeft } from "lucide-react";
import type { ReactNode } from "react";
import { buttonClass } from "../components/ui/Button";
import { Link } from "../components/ui/Link";
import { usePageTitle } from "../lib/navigation";
import { useWords } from "../locales/words";
import { seed } from "../services/queries";

export function NarrowPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
	const { t } = useWords();
	usePageTitle(title, seed.shop?.name);
	return (
		<div className="mx-auto flex w-full max-w-xl flex-col gap-4">
			<div>
				{seed.shop?.enabled && (
					<Link className={`${buttonClass("quiet")} -mt-2 -ml-3`} href={STOREFRONT_PATH}>
						<ArrowLeft />
						{t("back")}
					</Link>
				)}
				<h1 className="text-2xl font-semibold">{title}</h1>
			</div>
			{children}
		</div>
	);
}
