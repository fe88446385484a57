import type { ReactNode } from "react";
import { Dialog } from "../../components/ui/Dialog";
import { useWords } from "../../locales/words";
import { openQuestion, useQuestion } from "../../store/question";
import { Availability } from "../catalog/ProductFacts";
import { RequestForm } from "./RequestForm";

const close = (): void => openQuestion(null);

export function AskDialog(): ReactNode {
	const { t } = useWords();
	const question = useQuestion((questions) => questions.open);
	if (!question) return null;
	const { kind, product, searched } = question;
	return (
		<Dialog onClose={close} title={t(kind === "notify" ? "notify" : "askTitle")}>
			{product && (
				<p className="flex items-center justify-between gap-3 rounded-card bg-cream p-3 font-medium">
					{product.name}
					<Availability product={product} />
				</p>
			)}
			<RequestForm
				action={t(kind === "notify" ? "sendNotify" : "sendQuestion")}
				firstMessage={searched}
				onSent={close}
				request={{ kind, productId: product?.id }}
			/>
		</Dialog>
	);
}
