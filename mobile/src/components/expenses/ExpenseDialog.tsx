import { type Expense, expenseRoutes, newExpenseSchema } from "@pos/core/api/expenses";
import { currencySymbol, formatMoney } from "@pos/core/format";
import { shopDay } from "@pos/core/time";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	Button,
	Chips,
	Columns,
	confirm,
	Dialog,
	Form,
	FormDate,
	FormNumber,
	FormText,
	showRefusal,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { newId } from "@/lib/ids";
import { useRouteMutation } from "@/lib/routeHooks";
import { useCompany } from "@/store/session";

interface ExpenseDialogProps {
	/** Left out for a new one. */
	expense?: Expense;
	onSaved: (expense: Expense) => void;
	onClose: () => void;
}

export function ExpenseDialog({ expense, onSaved, onClose }: ExpenseDialogProps): ReactNode {
	const { t } = useTranslation(["expenses", "common"]);
	const { currency } = useCompany();
	const create = useRouteMutation(expenseRoutes.create, ["expenses"]);
	const update = useRouteMutation(expenseRoutes.update, ["expenses"]);
	const remove = useRouteMutation(expenseRoutes.remove, ["expenses"]);
	const form = useZodForm(
		newExpenseSchema,
		expense ?? { id: newId(), date: shopDay(Date.now()), category: "", note: "" },
	);
	const chosenCategory = useWatch({ control: form.control, name: "category" });

	const submit = useSubmit(form, async (body) => {
		onSaved(await (expense ? update.mutateAsync({ params: expense, body }) : create.mutateAsync({ body })));
		toast(t("saved"), "good");
		onClose();
	});

	async function askToRemove({ id, category, amount }: Expense): Promise<void> {
		const sure = await confirm({
			title: t("removeTitle"),
			message: t("removeMessage", { category, amount: formatMoney(amount, currency) }),
			confirmLabel: t("common:delete"),
			danger: true,
		});
		if (!sure) return;
		try {
			await remove.mutateAsync({ params: { id } });
			toast(t("removed"), "good");
			onClose();
		} catch (error) {
			showRefusal(form, error);
		}
	}

	return (
		<Dialog
			footer={
				<>
					{expense && (
						<Button
							label={t("common:delete")}
							loading={remove.isPending}
							onPress={() => askToRemove(expense)}
							variant="danger"
						/>
					)}
					<Button grow label={t("common:save")} loading={form.formState.isSubmitting} onPress={submit} />
				</>
			}
			onClose={onClose}
			title={t(expense ? "edit" : "add")}
		>
			<Form form={form} onSubmit={submit}>
				<Columns>
					<FormNumber
						autoFocus={!expense}
						form={form}
						label={t("amount")}
						name="amount"
						prefix={currencySymbol(currency)}
					/>
					<FormDate form={form} label={t("date")} name="date" />
				</Columns>
				<FormText form={form} label={t("category")} name="category" />
				<Chips
					label={t("usualCategories")}
					onChange={(value) => form.setValue("category", value, { shouldDirty: true, shouldValidate: true })}
					options={t("categories")
						.split("|")
						.map((label) => ({ value: label, label }))}
					value={chosenCategory}
					wrap
				/>
				<FormText form={form} hint={t("optional")} label={t("note")} name="note" />
			</Form>
		</Dialog>
	);
}
