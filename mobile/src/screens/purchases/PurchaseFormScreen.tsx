import { newPurchaseSchema, type Purchase, purchaseRoutes } from "@pos/core/api/purchases";
import { shopDay } from "@pos/core/time";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PurchaseLines, PurchaseTotal } from "@/components/purchases/PurchaseLines";
import { SupplierField } from "@/components/purchases/SupplierField";
import {
	Banner,
	Button,
	Card,
	Columns,
	ErrorState,
	Form,
	FormDate,
	FormText,
	Screen,
	Skeleton,
	Stack,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { newId } from "@/lib/ids";
import { useRouteMutation, useRouteQuery } from "@/lib/routeHooks";
import { type ScreenProps, useAppNavigation } from "@/navigation/types";
import { catchUp } from "@/services/sync/catalog";

function PurchaseEditor({ original }: { original: Purchase | undefined }): ReactNode {
	const { t } = useTranslation("purchases");
	const navigation = useAppNavigation();
	const create = useRouteMutation(purchaseRoutes.create, ["purchases"]);
	const form = useZodForm(newPurchaseSchema, {
		id: newId(),
		supplierId: original?.supplierId,
		date: original?.date ?? shopDay(Date.now()),
		reference: original?.reference ?? "",
		lines: original?.lines.map(({ productId, qty, unitCost }) => ({ productId, qty, unitCost })) ?? [],
	});
	const supplier = useController({ control: form.control, name: "supplierId" });
	const submit = useSubmit(form, async (body) => {
		const { id } = await create.mutateAsync({ body });
		await catchUp();
		toast(t("form.saved"), "good");
		navigation.replace("Purchase", { purchaseId: id });
	});
	return (
		<Screen
			footer={
				<Stack gap="xs" grow>
					<PurchaseTotal form={form} />
					<Button label={t("form.save")} loading={form.formState.isSubmitting} onPress={submit} />
				</Stack>
			}
			title={t("add")}
			width="form"
		>
			<Banner
				action={{ label: t("form.upload"), onPress: () => navigation.navigate("SupplierInvoices") }}
				message={t("form.fromXml")}
			/>
			{/* Enter does not save: stock would move before the last line is typed. */}
			<Form form={form}>
				<Card gap="md">
					<SupplierField
						error={supplier.fieldState.error?.message}
						onChange={supplier.field.onChange}
						value={supplier.field.value}
					/>
					<Columns>
						<FormDate form={form} label={t("date")} name="date" />
						<FormText form={form} hint={t("referenceHint")} label={t("reference")} name="reference" />
					</Columns>
				</Card>
				<PurchaseLines form={form} />
			</Form>
		</Screen>
	);
}

export function PurchaseFormScreen({ route }: ScreenProps<"PurchaseForm">): ReactNode {
	const { t } = useTranslation("purchases");
	const id = route.params?.copyOf ?? "";
	const { data, error, refetch } = useRouteQuery(
		"purchases",
		purchaseRoutes.get,
		{ params: { id } },
		{ enabled: id !== "" },
	);
	if (id === "" || data) return <PurchaseEditor original={data} />;
	return (
		<Screen title={t("add")} width="form">
			{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={4} />}
		</Screen>
	);
}
