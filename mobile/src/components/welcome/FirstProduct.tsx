import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Columns, Stack, Text } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { useMay } from "@/store/session";

export function FirstProduct(): ReactNode {
	const { t } = useTranslation("welcome");
	const navigation = useAppNavigation();
	const keepsStock = useMay("keepStock");
	return (
		<Card padding="lg" surface="cream">
			<Columns gap="md" minWidth={320}>
				<Stack gap="xxs">
					<Text aria-level={2} color="brand" role="heading" variant="heading">
						{t(keepsStock ? "first.title" : "first.noneYet")}
					</Text>
					<Text color="soft" variant="small">
						{t(keepsStock ? "first.message" : "first.ask")}
					</Text>
				</Stack>
				{keepsStock && (
					<Columns minWidth={200}>
						<Button icon={Plus} label={t("first.add")} onPress={() => navigation.navigate("ProductForm")} />
						<Button
							icon={FileUp}
							label={t("first.import")}
							onPress={() => navigation.navigate("Import")}
							variant="secondary"
						/>
					</Columns>
				)}
			</Columns>
		</Card>
	);
}
