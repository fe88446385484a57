import { importRoutes, MAX_ASSIGNED_AT_ONCE } from "@pos/core/api/importing";
import type { CabysEntry } from "@pos/core/api/lookups";
import type { CatalogItem } from "@pos/core/api/products";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Checkbox, Dialog, Text, toast } from "@/components/ui";
import { api, errorMessage } from "@/lib/api";
import { catchUp } from "@/services/sync/catalog";
import { CabysPicker } from "./CabysPicker";
import { counted } from "./counted";

interface AssignCabysDialogProps {
	products: CatalogItem[];
	initialQuery: string;
	onAssigned: () => void;
	onClose: () => void;
}

/** Picks a code, then says what it will change before it goes to every chosen product. */
export function AssignCabysDialog({
	products,
	initialQuery,
	onAssigned,
	onClose,
}: AssignCabysDialogProps): ReactNode {
	const { t } = useTranslation("importing");
	const [entry, setEntry] = useState<CabysEntry>();
	const [withRate, setWithRate] = useState(true);
	const assign = useMutation({
		mutationFn: async ({ code, taxRatePct }: CabysEntry) => {
			const changes = { cabys: code, taxRatePct: withRate ? (taxRatePct ?? undefined) : undefined };
			let assigned = 0;
			for (let start = 0; start < products.length; start += MAX_ASSIGNED_AT_ONCE) {
				const productIds = products.slice(start, start + MAX_ASSIGNED_AT_ONCE).map(({ id }) => id);
				assigned += (await api(importRoutes.assignCabys, { body: { productIds, ...changes } })).updated;
			}
			await catchUp();
			return assigned;
		},
		onSuccess: (assigned) => {
			toast(t("assign.assigned", counted(assigned)), "good");
			onAssigned();
		},
	});
	if (!entry) return <CabysPicker initialQuery={initialQuery} onClose={onClose} onPick={setEntry} />;

	const rate = entry.taxRatePct;
	const otherRate = rate === null ? 0 : products.filter(({ taxRatePct }) => taxRatePct !== rate).length;
	return (
		<Dialog
			footer={
				<Button
					grow
					label={t("assign.confirm", counted(products.length))}
					loading={assign.isPending}
					onPress={() => assign.mutate(entry)}
				/>
			}
			onClose={onClose}
			title={t("assign.title")}
		>
			<Card gap="xxs" surface="cream">
				<Text variant="heading">{entry.code}</Text>
				<Text variant="small">{entry.description || t("picker.unverified")}</Text>
			</Card>
			{otherRate > 0 && (
				<Checkbox
					hint={t("assign.useRateHint", counted(otherRate))}
					label={t("assign.useRate", { rate })}
					onChange={setWithRate}
					value={withRate}
				/>
			)}
			{assign.error && <Banner message={errorMessage(assign.error)} tone="bad" />}
		</Dialog>
	);
}
