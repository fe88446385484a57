import {
	type StorefrontSettings,
	storefrontRoutes,
	storefrontSettingsSchema,
} from "@pos/core/api/storefront";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShareStorefront } from "@/components/inquiries/ShareStorefront";
import {
	Button,
	Card,
	Form,
	FormCheckbox,
	FormNumber,
	QueryView,
	Row,
	Screen,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { useRouteMutation, useRouteQuery } from "@/lib/routeHooks";

function SettingsForm({ saved }: { saved: StorefrontSettings }): ReactNode {
	const { t } = useTranslation(["inquiries", "common"]);
	const form = useZodForm(storefrontSettingsSchema, saved);
	const save = useRouteMutation(storefrontRoutes.saveSettings, ["company"]);
	const submit = useSubmit(form, async (body) => {
		await save.mutateAsync({ body });
		toast(t("common:saved"));
	});
	return (
		<Card>
			<Form form={form} onSubmit={submit}>
				<FormCheckbox
					form={form}
					hint={t("settings.enabledHint")}
					label={t("settings.enabled")}
					name="enabled"
				/>
				<FormNumber
					form={form}
					hint={t("settings.holdHoursHint")}
					label={t("settings.holdHours")}
					name="holdHours"
				/>
				<Row justify="end">
					<Button label={t("common:save")} loading={form.formState.isSubmitting} onPress={submit} />
				</Row>
			</Form>
		</Card>
	);
}

export function StorefrontSettingsScreen(): ReactNode {
	const { t } = useTranslation();
	const settings = useRouteQuery("company", storefrontRoutes.settings);
	return (
		<Screen title={t("screens.StorefrontSettings")} width="form">
			<QueryView query={settings}>
				{(saved) => (
					<>
						<SettingsForm key={JSON.stringify(saved)} saved={saved} />
						{saved.enabled && <ShareStorefront />}
					</>
				)}
			</QueryView>
		</Screen>
	);
}
