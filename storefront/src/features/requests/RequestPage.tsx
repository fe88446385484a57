import type { CustomerRequest } from "@pos/core/api/inquiries";
import { productPath } from "@pos/core/inquiries/links";
import { answerShown, newsOf, quantityWithUnit } from "@pos/core/inquiries/news";
import { isActive } from "@pos/core/inquiries/states";
import { useQuery } from "@tanstack/react-query";
import { ChevronRight, Unlink } from "lucide-react";
import type { ReactNode } from "react";
import { buttonClass } from "../../components/ui/Button";
import { EmptyState, LoadFailure, Skeleton } from "../../components/ui/EmptyState";
import { Link } from "../../components/ui/Link";
import { Notice } from "../../components/ui/Notice";
import { WhatsAppShare } from "../../components/ui/WhatsAppShare";
import { NarrowPage } from "../../layouts/NarrowPage";
import { useWords } from "../../locales/words";
import { isGone } from "../../services/api";
import { requestQuery, shop } from "../../services/queries";
import { CancelRequest } from "./CancelRequest";
import { StatusIcon } from "./StatusIcon";

function Standing({ request }: { request: CustomerRequest }): ReactNode {
	const { t, language } = useWords();
	const { title, paragraphs } = newsOf(request, language);
	const offered = answerShown(request)?.alternative;
	return (
		<div className="card">
			<div className="flex gap-4 p-4 large:p-6" role="status">
				<StatusIcon status={request.status} />
				<div className="flex min-w-0 flex-col justify-center gap-1">
					<h2 className="text-xl font-semibold">{title}</h2>
					<p className="whitespace-pre-line text-textSoft">{paragraphs.join("\n")}</p>
					{offered && (
						<Link className={`${buttonClass("solid")} mt-2`} href={productPath(offered.productId)}>
							{t("seeProduct", offered)}
						</Link>
					)}
				</div>
			</div>
			{request.status === "held" && (
				<p className="rounded-b-card border-t border-dashed border-controlBorder bg-cream p-4 text-center text-sm text-textSoft">
					{t("pickupCode")}
					<strong className="block text-4xl font-semibold tracking-widest text-brand">
						{request.reference}
					</strong>
					{shop.address}
				</p>
			)}
		</div>
	);
}

function Subject({ request: { lines, message } }: { request: CustomerRequest }): ReactNode {
	const { t, language } = useWords();
	return (
		<ul className="card divide-y divide-border empty:hidden">
			{lines.map((line) => (
				<li key={line.productId}>
					<Link
						className="flex items-center gap-2 p-4 hover:bg-brandTint active:bg-brandTint"
						href={productPath(line.productId)}
					>
						<span className="grow font-medium">{line.name}</span>
						<span className="shrink-0 text-textSoft">{quantityWithUnit(line.qty, line, language)}</span>
						<ChevronRight className="shrink-0 text-textMuted" size={20} />
					</Link>
				</li>
			))}
			{message && (
				<li className="p-4 whitespace-pre-line">
					<span className="block text-xs text-textMuted">{t("yourMessage")}</span>
					{message}
				</li>
			)}
		</ul>
	);
}

export function RequestPage({ token }: { token: string }): ReactNode {
	const { t, explain } = useWords();
	const { data: request, error, refetch } = useQuery(requestQuery(token));
	if (!request)
		return (
			<NarrowPage title={t("request")}>
				{!error && <Skeleton />}
				{error &&
					(isGone(error) ? (
						<EmptyState icon={Unlink} text={explain(error)} />
					) : (
						<LoadFailure error={error} retry={refetch} />
					))}
			</NarrowPage>
		);
	const title = t("request", request);
	return (
		<NarrowPage title={title}>
			{error && <Notice tone="warning">{explain(error)}</Notice>}
			<Standing request={request} />
			<Subject request={request} />
			{isActive(request.status) && (
				<>
					<p className="text-center text-sm text-textMuted">{t("keepLink")}</p>
					<WhatsAppShare label={t("keepInWhatsApp")} text={`${title} · ${shop.name}`} />
					<CancelRequest token={token} />
				</>
			)}
		</NarrowPage>
	);
}
