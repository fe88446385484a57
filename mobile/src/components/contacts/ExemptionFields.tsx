import { exemptionInstitutions, exemptionTypes } from "@pos/core/api/contacts";
import { idNumber } from "@pos/core/api/fields";
import { lookupRoutes } from "@pos/core/api/lookups";
import { exemptionTypeNames, institutionNames } from "@pos/core/locales/exemption-codes";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	Banner,
	Button,
	Card,
	Columns,
	FormDate,
	FormNumber,
	FormSegmented,
	FormSelect,
	FormText,
} from "@/components/ui";
import { api, errorMessage } from "@/lib/api";
import { currentLanguage } from "@/lib/i18n";
import { type ContactFormState, exemptionFields, namesOther } from "./contactFields";

export function ExemptionFields({ form }: { form: ContactFormState }): ReactNode {
	const { t } = useTranslation("sale");
	const language = currentLanguage();
	const [exemption, measure, typedId] = useWatch({
		control: form.control,
		name: ["exemption", "measure", "idNumber"],
	});
	const lookup = useMutation({
		mutationFn: (number: string) => api(lookupRoutes.exemption, { query: { number } }),
		onSuccess(record) {
			const found = exemptionFields(record.exemption);
			form.setValue("exemption", found.exemption, { shouldDirty: true });
			form.setValue("measure", found.measure);
			form.clearErrors("exemption");
		},
	});
	const lookUp = (): void => lookup.mutate(exemption.number);
	const holder = lookup.data?.holderIdNumber;
	const covered = exemption.cabys?.length ?? 0;

	return (
		<Card gap="md" padding="sm">
			<FormText
				autoCapitalize="characters"
				form={form}
				label={t("exemption.number")}
				name="exemption.number"
				onSubmitEditing={lookUp}
				placeholder="AL-00000000-00"
			/>
			<Button
				disabled={exemption.number.trim().length < 3}
				label={t("exemption.lookUp")}
				loading={lookup.isPending}
				onPress={lookUp}
				size="small"
				variant="secondary"
			/>
			{lookup.error && <Banner message={errorMessage(lookup.error)} tone="warning" />}
			{!!holder &&
				(holder === idNumber.safeParse(typedId).data ? (
					<Banner message={t("exemption.found")} tone="good" />
				) : (
					<Banner message={t("exemption.ofAnother", { holder })} tone="warning" />
				))}
			<FormSelect
				form={form}
				label={t("exemption.docType")}
				name="exemption.docType"
				options={exemptionTypes.map((value) => ({ value, label: exemptionTypeNames[value][language] }))}
			/>
			<FormSelect
				form={form}
				label={t("exemption.institution")}
				name="exemption.institution"
				options={exemptionInstitutions.map((value) => ({ value, label: institutionNames[value][language] }))}
			/>
			{namesOther(exemption) && (
				<FormText form={form} label={t("exemption.other")} name="exemption.otherDescription" />
			)}
			<Columns minWidth={180}>
				<FormDate form={form} label={t("exemption.date")} name="exemption.date" />
				<FormDate form={form} label={t("exemption.validUntil")} name="exemption.validUntil" />
			</Columns>
			<FormSegmented
				form={form}
				label={t("exemption.measure")}
				name="measure"
				options={(["pct", "points"] as const).map((value) => ({
					value,
					label: t(`exemption.${value}.choice`),
				}))}
			/>
			<FormNumber
				form={form}
				hint={t(`exemption.${measure}.hint`)}
				key={measure}
				label={t(`exemption.${measure}.label`)}
				name={`exemption.${measure}`}
			/>
			<Columns minWidth={120}>
				<FormNumber form={form} label={t("exemption.article")} name="exemption.article" />
				<FormNumber form={form} label={t("exemption.clause")} name="exemption.clause" />
			</Columns>
			{covered > 0 && (
				<Banner
					action={{
						label: t("exemption.dropList"),
						onPress: () => form.setValue("exemption.cabys", [], { shouldDirty: true }),
					}}
					message={t("exemption.covers", { count: covered })}
				/>
			)}
		</Card>
	);
}
