import { authRoutes } from "@pos/core/api/access";
import { because } from "@pos/core/api/fields";
import type { RouteReply } from "@pos/core/api/route";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, Form, FormText, useSubmit, useZodForm } from "@/components/ui";
import { page } from "@/devices/page";
import { api } from "@/lib/api";
import { readServerUrl } from "@/lib/serverUrl";
import { useSettings } from "@/store/settings";

export type SentCode = RouteReply<typeof authRoutes.requestPasscode> & { email: string };

const asksForServer = page.origin === null;

const schema = authRoutes.requestPasscode.body.extend({
	server: z
		.string()
		.refine((text) => !asksForServer || readServerUrl(text) !== null, because("invalid_server_address")),
});

export function EmailStep({ email, onSent }: { email: string; onSent: (sent: SentCode) => void }): ReactNode {
	const { t } = useTranslation("access");
	const serverUrl = useSettings((settings) => settings.serverUrl);
	const form = useZodForm(schema, { email, server: serverUrl });
	// A connect link can arrive while this form is open.
	useEffect(() => form.setValue("server", serverUrl), [form.setValue, serverUrl]);

	const submit = useSubmit(form, async ({ server, ...body }) => {
		useSettings.setState({ serverUrl: readServerUrl(server) ?? "" });
		onSent({ ...(await api(authRoutes.requestPasscode, { body })), ...body });
	});

	return (
		<Form form={form} onSubmit={submit}>
			{asksForServer && (
				<FormText
					autoCapitalize="none"
					autoCorrect={false}
					form={form}
					hint={t("serverHint")}
					inputMode="url"
					label={t("server")}
					name="server"
					// A passkey needs the address too, and never submits this form.
					onBlur={() => {
						const typed = readServerUrl(form.getValues("server"));
						if (typed) useSettings.setState({ serverUrl: typed });
					}}
				/>
			)}
			<FormText
				autoCapitalize="none"
				autoComplete="email"
				autoCorrect={false}
				autoFocus={!asksForServer}
				form={form}
				hint={t("emailHint")}
				inputMode="email"
				label={t("email")}
				name="email"
			/>
			<Button label={t("sendCode")} loading={form.formState.isSubmitting} onPress={submit} size="large" />
		</Form>
	);
}
