import type { ReactNode } from "react";
import { useWords } from "../../locales/words";
import { shop } from "../../services/queries";

const steps = ["holdStepAsk", "holdStepConfirm", "holdStepCollect"] as const;

export function HoldSteps(): ReactNode {
	const { t } = useWords();
	return (
		<div className="rounded-card bg-cream p-4">
			<h2 className="mb-3 font-semibold">{t("howHoldsWork")}</h2>
			<ol className="flex flex-col gap-3 text-sm text-textSoft">
				{steps.map((step, index) => (
					<li className="flex items-center gap-3" key={step}>
						<span className="grid size-7 shrink-0 place-items-center rounded-dialog border border-brand font-semibold text-brand">
							{index + 1}
						</span>
						{t(step, { hours: shop.holdHours })}
					</li>
				))}
			</ol>
		</div>
	);
}
