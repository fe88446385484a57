import { type ExportFormat, exportFormats, importRoutes } from "@pos/core/api/importing";
import { sheetMediaTypes } from "@pos/core/importing/sheet";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Columns, Section } from "@/components/ui";
import { files } from "@/devices/files";
import { api, errorMessage } from "@/lib/api";

export function ExportSection(): ReactNode {
	const { t } = useTranslation("importing");
	const { mutate, isPending, variables, error } = useMutation({
		mutationFn: async (format: ExportFormat) =>
			files.save({
				name: `${t("export.fileName")}.${format}`,
				bytes: await api(importRoutes.export, { query: { format } }),
				mimeType: sheetMediaTypes[format],
			}),
	});
	return (
		<Section hint={t("export.hint")} title={t("export.title")}>
			{error && <Banner message={errorMessage(error)} tone="bad" />}
			<Columns>
				{exportFormats.map((format) => (
					<Button
						disabled={isPending}
						icon={Download}
						key={format}
						label={t(`export.${format}`)}
						loading={isPending && variables === format}
						onPress={() => mutate(format)}
						variant="secondary"
					/>
				))}
			</Columns>
		</Section>
	);
}
