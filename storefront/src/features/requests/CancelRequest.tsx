import type { CustomerRequest } from "@pos/core/api/inquiries";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "../../components/ui/Button";
import { Dialog } from "../../components/ui/Dialog";
import { Notice } from "../../components/ui/Notice";
import { useWords } from "../../locales/words";
import { callShop } from "../../services/api";
import { queryClient, requestQuery } from "../../services/queries";

export function CancelRequest({ token }: { token: string }): ReactNode {
	const { t, explain } = useWords();
	const [asking, setAsking] = useState(false);
	const cancel = useMutation({
		mutationFn: () => callShop<CustomerRequest>(`/storefront/requests/${token}/cancel`, {}),
		onSuccess: (request) => queryClient.setQueryData(requestQuery(token).queryKey, request),
	});
	return (
		<>
			<Button look="quiet" onClick={() => setAsking(true)}>
				{t("cancel")}
			</Button>
			{asking && (
				<Dialog onClose={() => setAsking(false)} title={t("cancelSure")}>
					<p className="text-textSoft">{t("cancelHelp")}</p>
					{cancel.error && <Notice tone="bad">{explain(cancel.error)}</Notice>}
					<div className="grid grid-cols-2 gap-2">
						<Button look="outline" onClick={() => setAsking(false)}>
							{t("cancelNo")}
						</Button>
						<Button disabled={cancel.isPending} onClick={() => cancel.mutate()}>
							{t("cancelYes")}
						</Button>
					</div>
				</Dialog>
			)}
		</>
	);
}
