import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentDetail } from "@/components/documents/DocumentDetail";
import { DocumentFooter } from "@/components/documents/DocumentFooter";
import { useDocument } from "@/components/documents/useDocument";
import { QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";

export function DocumentScreen({ route, navigation }: ScreenProps<"Document">): ReactNode {
	const { t } = useTranslation("documents");
	const query = useDocument(route.params.documentId, (documentId) =>
		navigation.push("Document", { documentId }),
	);
	return (
		<Screen
			footer={query.data && <DocumentFooter {...query.data} />}
			key={route.params.documentId}
			title={t("one")}
			width="form"
		>
			<QueryView query={query}>{(open) => <DocumentDetail {...open} />}</QueryView>
		</Screen>
	);
}
