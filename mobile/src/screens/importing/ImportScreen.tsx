import { MAX_SHEET_MB } from "@pos/core/importing/sheet";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Tags from "lucide-react-native/icons/tags";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ExportSection } from "@/components/importing/ExportSection";
import { FileImport } from "@/components/importing/FileImport";
import { Card, EmptyState, ListRow, Screen, Text, toastError } from "@/components/ui";
import { files } from "@/devices/files";
import type { PickedFile } from "@/devices/files.types";
import { newId } from "@/lib/ids";
import type { ScreenProps } from "@/navigation/types";

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
	const { t } = useTranslation("importing");
	const [source, setSource] = useState<{ key: string; file: PickedFile; sheet?: string }>();

	async function pick(): Promise<void> {
		try {
			const [file] = await files.pick({ maxMb: MAX_SHEET_MB });
			if (file) setSource({ key: newId(), file });
		} catch (error) {
			toastError(error);
		}
	}

	if (source) {
		const { key, file, sheet } = source;
		return (
			<FileImport
				file={file}
				key={key}
				onOtherFile={pick}
				onOtherSheet={(next) => setSource({ key: newId(), file, sheet: next })}
				sheet={sheet}
			/>
		);
	}
	return (
		<Screen title={t("title")} width="form">
			<Card padding="none">
				<EmptyState
					action={{ label: t("start.pick"), onPress: pick }}
					icon={FileSpreadsheet}
					message={t("start.message")}
					title={t("start.title")}
				>
					<Text align="center" color="muted" variant="caption">
						{t("start.limits")}
					</Text>
				</EmptyState>
			</Card>
			<ListRow
				icon={Tags}
				onPress={() => navigation.navigate("AssignCabys")}
				subtitle={t("assign.hint")}
				title={t("assign.title")}
			/>
			<ExportSection />
		</Screen>
	);
}
