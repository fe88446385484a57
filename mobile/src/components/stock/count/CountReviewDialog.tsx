import { type CountReview, countRoutes } from "@pos/core/api/counts";
import { formatMoney, formatQuantity } from "@pos/core/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Button,
	Card,
	confirm,
	Dialog,
	KeyValue,
	List,
	QueryView,
	toast,
	toastError,
} from "@/components/ui";
import { newId } from "@/lib/ids";
import { useRouteMutation, useRouteQuery } from "@/lib/routeHooks";
import { useCompany } from "@/store/session";
import { CountLineRow } from "./CountLineRow";

function Differences({ review }: { review: CountReview }): ReactNode {
	const { t } = useTranslation("inventory");
	const { currency } = useCompany();
	const { differences, differenceCount } = review;
	return (
		<>
			<Card gap="xxs" surface="cream">
				<KeyValue label={t("count.products")} value={formatQuantity(review.lineCount)} />
				<KeyValue label={t("count.missingValue")} value={formatMoney(review.missingValue, currency)} />
				<KeyValue label={t("count.surplusValue")} value={formatMoney(review.surplusValue, currency)} />
			</Card>
			{differences.length < differenceCount && (
				<Banner message={t("count.largestShown", { shown: differences.length, all: differenceCount })} />
			)}
			<List
				empty={{ icon: CircleCheck, title: t("count.noDifferences"), message: t("count.noDifferencesHint") }}
				items={differences}
				keyOf={(line) => line.productId}
				renderItem={(line) => (
					<CountLineRow
						line={line}
						value={line.value === 0 ? t("count.noCost") : formatMoney(line.value, currency)}
					/>
				)}
			/>
		</>
	);
}

export function CountReviewDialog({ onClose }: { onClose: () => void }): ReactNode {
	const { t } = useTranslation("inventory");
	const review = useRouteQuery("counts", countRoutes.review);
	const apply = useRouteMutation(countRoutes.apply, ["counts"], { timeoutMs: 120_000 });
	const discard = useRouteMutation(countRoutes.discard, ["counts"]);
	// An earlier review may still be in the cache, and would leave the newest lines out.
	const data = review.isFetchedAfterMount ? review.data : undefined;
	const through = data?.through ?? 0;

	function applyReviewed(): void {
		const onSuccess = (): void => {
			toast(t("count.applied"), "good");
			onClose();
		};
		apply.mutate({ body: { id: newId(), through } }, { onSuccess, onError: toastError });
	}

	async function discardReviewed(): Promise<void> {
		const question = { title: t("count.discardTitle"), message: t("count.discardMessage") };
		if (await confirm({ ...question, confirmLabel: t("count.discard"), danger: true }))
			discard.mutate({ body: { through } }, { onSuccess: onClose, onError: toastError });
	}

	return (
		<Dialog
			footer={
				through > 0 && (
					<>
						<Button
							label={t("count.discard")}
							loading={discard.isPending}
							onPress={discardReviewed}
							variant="ghost"
						/>
						<Button grow label={t("count.apply")} loading={apply.isPending} onPress={applyReviewed} />
					</>
				)
			}
			onClose={onClose}
			scroll={false}
			title={t("count.reviewTitle")}
		>
			<QueryView query={{ ...review, data }}>{(reviewed) => <Differences review={reviewed} />}</QueryView>
		</Dialog>
	);
}
