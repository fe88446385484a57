import { staffRoutes, supervisorPin } from "@pos/core/api/access";
import { because } from "@pos/core/api/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
	Badge,
	Button,
	Columns,
	Form,
	FormMasked,
	Row,
	Section,
	toast,
	toastError,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { useRouteMutation } from "@/lib/routeHooks";
import { useUser } from "@/store/session";

const pinTwice = z
	.object({ pin: supervisorPin, again: z.string() })
	.refine(({ pin, again }) => pin === again, because("pins_differ", { field: "again" }));

export function PinSection(): ReactNode {
	const { t } = useTranslation(["staff", "common"]);
	const { hasSupervisorPin } = useUser();
	const setPin = useRouteMutation(staffRoutes.setOwnPin, ["staff"]);
	const form = useZodForm(pinTwice, { pin: "", again: "" });
	async function save(pin: string | null): Promise<void> {
		await setPin.mutateAsync({ body: { pin } });
		form.reset();
		toast(t("common:saved"));
	}
	const submit = useSubmit(form, ({ pin }) => save(pin));
	const field = { form, mask: "pin", autoComplete: "off" } as const;
	return (
		<Section
			action={
				<Badge
					label={t(hasSupervisorPin ? "pin.isSet" : "pin.notSet")}
					tone={hasSupervisorPin ? "good" : "neutral"}
				/>
			}
			hint={t("pin.hint")}
			title={t("pin.title")}
		>
			<Form form={form} guard={false} onSubmit={submit}>
				<Columns minWidth={140}>
					<FormMasked {...field} hint={t("pin.fieldHint")} label={t("pin.field")} name="pin" />
					<FormMasked {...field} label={t("pin.again")} name="again" />
				</Columns>
			</Form>
			<Row justify="end" wrap>
				{hasSupervisorPin && (
					<Button label={t("pin.remove")} onPress={() => save(null).catch(toastError)} variant="neutral" />
				)}
				<Button label={t("pin.save")} loading={form.formState.isSubmitting} onPress={submit} />
			</Row>
		</Section>
	);
}
