import { campaignRoutes, campaignTextSchema } from "@pos/core/api/campaigns";
import { NAME_PLACEHOLDER, personalise } from "@pos/core/campaign";
import Send from "lucide-react-native/icons/send";
import { type ReactNode, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { OfferPreview } from "@/components/marketing/OfferPreview";
import { SendingBlock, useSendingBlock } from "@/components/marketing/SendingBlock";
import {
	Banner,
	Button,
	Columns,
	confirm,
	Form,
	FormText,
	Screen,
	Section,
	StaleBanner,
	useSubmit,
	useWide,
	useZodForm,
} from "@/components/ui";
import { newId } from "@/lib/ids";
import { useRouteMutation, useRouteQuery } from "@/lib/routeHooks";
import type { ScreenProps } from "@/navigation/types";
import { useCompany } from "@/store/session";

export function CampaignFormScreen({ navigation }: ScreenProps<"CampaignForm">): ReactNode {
	const { t } = useTranslation("marketing");
	const wide = useWide();
	const { env } = useCompany();
	// One id for the life of the form: sending again after a lost reply finds the first campaign.
	const [id] = useState(newId);
	const placeholder = NAME_PLACEHOLDER;
	const form = useZodForm(campaignTextSchema, { subject: "", body: t("greeting", { placeholder }) });
	const [subject, body] = useWatch({ control: form.control, name: ["subject", "body"] });
	const { data: audience, error, refetch } = useRouteQuery("contacts", campaignRoutes.audience);
	const block = useSendingBlock(audience);
	const send = useRouteMutation(campaignRoutes.send, ["campaigns"]);
	const count = audience?.count ?? 0;
	const name = audience?.sample?.name ?? t("sampleName");

	const submit = useSubmit(form, async (text) => {
		const question = {
			title: t("confirm.title", { count }),
			message: t("confirm.message"),
			confirmLabel: t("confirm.send"),
		};
		if (await confirm(question)) await send.mutateAsync({ body: { ...text, id } });
	});
	useEffect(() => {
		if (send.isSuccess) navigation.replace("Campaign", { campaignId: id });
	}, [send.isSuccess, navigation, id]);

	// The form takes a declined confirmation for a save, so its own guard would forget the text.
	const unsent = (subject !== "" || body !== t("greeting", { placeholder })) && !send.isSuccess;
	return (
		<Screen
			dirty={unsent}
			footer={
				<Button
					disabled={block !== null || !audience}
					grow={!wide}
					icon={Send}
					label={t("sendTo", { count })}
					loading={send.isPending}
					onPress={submit}
				/>
			}
			title={t("add")}
		>
			<SendingBlock block={block} />
			{error && !block && <StaleBanner error={error} onRetry={refetch} />}
			{audience && env === "sandbox" && (
				<Banner message={t(audience.toPracticeMailbox ? "practice.mailbox" : "practice.realMail")} />
			)}
			<Columns gap="lg" minWidth={320}>
				<Form form={form} guard={false} onSubmit={() => form.setFocus("body")}>
					<FormText form={form} label={t("subject")} name="subject" />
					<FormText
						form={form}
						hint={t("bodyHint", { placeholder })}
						label={t("body")}
						multiline
						name="body"
						numberOfLines={10}
					/>
				</Form>
				<Section hint={t("previewFor", { name })} plain title={t("preview")}>
					<OfferPreview {...personalise({ subject: subject || t("noSubject"), body }, name)} />
				</Section>
			</Columns>
		</Screen>
	);
}
