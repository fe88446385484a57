import { requestPath } from "@pos/core/inquiries/links";
import { newsOf } from "@pos/core/inquiries/news";
import { useQuery } from "@tanstack/react-query";
import { ChevronRight, ReceiptText } from "lucide-react";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/ui/EmptyState";
import { Link } from "../../components/ui/Link";
import { NarrowPage } from "../../layouts/NarrowPage";
import { useWords } from "../../locales/words";
import { isGone } from "../../services/api";
import { requestQuery } from "../../services/queries";
import { useVisitor } from "../../store/visitor";
import { StatusIcon } from "./StatusIcon";

function RequestRow({ token }: { token: string }): ReactNode {
	const { t, explain, language } = useWords();
	const { data: request, error } = useQuery({ ...requestQuery(token), refetchInterval: false });
	if (isGone(error)) return null;
	return (
		<li>
			<Link
				className="card flex min-h-20 items-center gap-3 p-4 hover:bg-brandTint active:bg-brandTint"
				href={requestPath(token)}
			>
				{request ? (
					<>
						<StatusIcon status={request.status} />
						<span className="min-w-0 grow">
							<span className="block font-semibold">{newsOf(request, language).title}</span>
							<span className="line-clamp-2 text-sm text-textMuted">
								{request.reference} · {request.lines.map((line) => line.name).join(", ") || request.message}
							</span>
						</span>
					</>
				) : (
					<span className="grow text-textMuted">{error ? explain(error) : t("loading")}</span>
				)}
				<ChevronRight className="shrink-0 text-textMuted" size={20} />
			</Link>
		</li>
	);
}

export function MyRequestsPage(): ReactNode {
	const { t } = useWords();
	const tokens = useVisitor((visitor) => visitor.tokens);
	return (
		<NarrowPage title={t("myRequests")}>
			{tokens.length === 0 ? (
				<EmptyState icon={ReceiptText} text={t("noRequests")} />
			) : (
				<ul className="flex flex-col gap-3">
					{tokens.map((token) => (
						<RequestRow key={token} token={token} />
					))}
				</ul>
			)}
		</NarrowPage>
	);
}
