import { type Excess, staffRoutes, supervisorPin } from "@pos/core/api/access";
import { formatMoney, formatQuantity } from "@pos/core/format";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Banner, Button, Dialog, Form, FormMasked, Text, useSubmit, useZodForm } from "@/components/ui";
import { api } from "@/lib/api";
import { useFocusOnOpen } from "@/lib/useFocusOnOpen";
import { useConnection } from "@/services/sync/connection";
import { useCompany, useUser } from "@/store/session";

interface SupervisorPinDialogProps {
	request: Excess;
	/** Gets the approver's name, or null if the dialog was closed. */
	onAnswer: (approvedBy: string | null) => void;
}

const pinSchema = z.object({ pin: supervisorPin });

export function SupervisorPinDialog({ request, onAnswer }: SupervisorPinDialogProps): ReactNode {
	const { t } = useTranslation(["sale", "common"]);
	const { maxDiscountPct, maxRefundAmount } = useUser();
	const { currency } = useCompany();
	const { online, retry } = useConnection();
	const form = useZodForm(pinSchema, { pin: "" });
	useFocusOnOpen(() => form.setFocus("pin"));
	const submit = useSubmit(form, async ({ pin }) => {
		// The next try starts from an empty field, since nobody can see what to correct.
		form.setValue("pin", "");
		onAnswer((await api(staffRoutes.approve, { body: { ...request, pin } })).approvedBy);
	});

	const reason =
		request.kind === "discount"
			? t("approval.discount", { asked: formatQuantity(request.upTo), limit: formatQuantity(maxDiscountPct) })
			: t("approval.refund", {
					asked: formatMoney(request.upTo, currency),
					limit: formatMoney(maxRefundAmount, currency),
				});
	return (
		<Dialog
			footer={
				<Button grow label={t("approval.approve")} loading={form.formState.isSubmitting} onPress={submit} />
			}
			onClose={() => onAnswer(null)}
			size="small"
			title={t("approval.title")}
		>
			<Text color="soft">{reason}</Text>
			{request.givenAway !== undefined && (
				<Text weight="semibold">
					{t("approval.givenAway", { amount: formatMoney(request.givenAway, currency) })}
				</Text>
			)}
			{!online && (
				<Banner
					action={{ label: t("common:retry"), onPress: retry }}
					icon={WifiOff}
					message={t("approval.offline")}
					tone="warning"
				/>
			)}
			<Form form={form} guard={false} onSubmit={submit}>
				<FormMasked
					autoComplete="off"
					form={form}
					hint={t("approval.hint")}
					label={t("approval.pin")}
					mask="pin"
					name="pin"
				/>
			</Form>
		</Dialog>
	);
}
