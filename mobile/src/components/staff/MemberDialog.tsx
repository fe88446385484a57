import { staffRoutes, type User } from "@pos/core/api/access";
import { currencySymbol } from "@pos/core/format";
import { roles } from "@pos/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
	Button,
	Columns,
	confirm,
	Dialog,
	Form,
	FormNumber,
	FormSegmented,
	FormText,
	showRefusal,
	Text,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { useRouteMutation } from "@/lib/routeHooks";
import { useCompany } from "@/store/session";

const memberSchema = staffRoutes.invite.body.required();
const newMember = { email: "", name: "", role: "cashier", maxDiscountPct: 0, maxRefundAmount: 0 } as const;

/** Invites someone, or changes `member`. */
export function MemberDialog({ member, onClose }: { member?: User; onClose: () => void }): ReactNode {
	const { t } = useTranslation(["staff", "common"]);
	const { currency } = useCompany();
	const invite = useRouteMutation(staffRoutes.invite, ["staff"]);
	const update = useRouteMutation(staffRoutes.update, ["staff"]);
	const form = useZodForm(
		memberSchema,
		member ? { ...member, name: member.name === member.email ? "" : member.name } : newMember,
	);
	const role = form.watch("role");

	const submit = useSubmit(form, async ({ email, ...terms }) => {
		if (member) await update.mutateAsync({ params: { id: member.id }, body: terms });
		else await invite.mutateAsync({ body: { email, ...terms } });
		toast(member ? t("common:saved") : t("invited", { email }));
		onClose();
	});

	async function toggleAccess({ id, name, active }: User): Promise<void> {
		const question = { title: t("deactivateTitle", { name }), message: t("deactivateMessage") };
		if (active && !(await confirm({ ...question, confirmLabel: t("deactivate"), danger: true }))) return;
		await update
			.mutateAsync({ params: { id }, body: { active: !active } })
			.then(onClose, (error: unknown) => showRefusal(form, error));
	}

	return (
		<Dialog
			footer={
				<>
					{member && (
						<Button
							grow
							label={t(member.active ? "deactivate" : "reactivate")}
							onPress={() => toggleAccess(member)}
							variant={member.active ? "danger" : "secondary"}
						/>
					)}
					<Button
						grow
						label={t(member ? "common:save" : "sendInvite")}
						loading={form.formState.isSubmitting}
						onPress={submit}
					/>
				</>
			}
			onClose={onClose}
			title={member?.email ?? t("inviteTitle")}
		>
			<Form form={form} onSubmit={submit}>
				{!member && (
					<FormText
						autoCapitalize="none"
						autoComplete="off"
						autoFocus
						form={form}
						hint={t("emailHint")}
						inputMode="email"
						label={t("email")}
						name="email"
					/>
				)}
				<FormText autoCapitalize="words" form={form} hint={t("nameHint")} label={t("name")} name="name" />
				<FormSegmented
					form={form}
					hint={t(`roleHints.${role}`)}
					label={t("role")}
					name="role"
					options={roles.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
				/>
				{role === "cashier" && (
					<>
						<Columns>
							<FormNumber form={form} label={t("maxDiscount")} name="maxDiscountPct" suffix="%" />
							<FormNumber
								form={form}
								label={t("maxRefund")}
								name="maxRefundAmount"
								prefix={currencySymbol(currency)}
							/>
						</Columns>
						<Text color="muted" variant="small">
							{t("limitsHint")}
						</Text>
					</>
				)}
			</Form>
		</Dialog>
	);
}
