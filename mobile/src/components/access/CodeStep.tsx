import { authRoutes } from "@pos/core/api/access";
import { because } from "@pos/core/api/fields";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
	Banner,
	Button,
	Form,
	FormMasked,
	Row,
	showRefusal,
	Text,
	toast,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { files } from "@/devices/files";
import { api, errorMessage, isRefusal } from "@/lib/api";
import { useRouteMutation } from "@/lib/routeHooks";
import { startSession } from "@/store/session";
import type { SentCode } from "./EmailStep";

const schema = z.object({
	code: z.string().refine((code) => /^\d{6}$/.test(code), because("incomplete_passcode")),
});

export function CodeStep({ sent, onChangeEmail }: { sent: SentCode; onChangeEmail: () => void }): ReactNode {
	const { t } = useTranslation("access");
	const { email, delivery, mailboxUrl } = sent;
	const form = useZodForm(schema, { code: "" });
	const resend = useRouteMutation(authRoutes.requestPasscode);

	const submit = useSubmit(form, async ({ code }) => {
		try {
			startSession(await api(authRoutes.verifyPasscode, { body: { email, code } }));
		} catch (error) {
			if (!isRefusal(error, "wrong_passcode")) throw error;
			form.setError("code", { message: errorMessage(error) }, { shouldFocus: true });
		}
	});

	function sendAgain(): void {
		resend.mutate(
			{ body: { email } },
			{ onSuccess: () => toast(t("sentAgain")), onError: (error) => showRefusal(form, error) },
		);
	}

	return (
		<Form form={form} onSubmit={submit}>
			<Text color="soft">{t("codeSent", { email })}</Text>
			{delivery === "console" && <Banner message={t(mailboxUrl ? "codeInMailbox" : "codeOnConsole")} />}
			{mailboxUrl && (
				<Button
					icon={ExternalLink}
					label={t("openMailbox")}
					onPress={() => files.openUrl(mailboxUrl)}
					variant="secondary"
				/>
			)}
			<FormMasked
				autoComplete="one-time-code"
				autoFocus
				form={form}
				label={t("code")}
				mask="code"
				name="code"
			/>
			<Button label={t("signIn")} loading={form.formState.isSubmitting} onPress={submit} size="large" />
			<Row justify="between" wrap>
				<Button label={t("changeEmail")} onPress={onChangeEmail} size="small" variant="ghost" />
				<Button
					label={t("sendAgain")}
					loading={resend.isPending}
					onPress={sendAgain}
					size="small"
					variant="ghost"
				/>
			</Row>
		</Form>
	);
}
