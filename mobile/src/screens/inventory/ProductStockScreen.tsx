import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { StockActions } from "@/components/stock/StockActions";
import { StockDetail } from "@/components/stock/StockDetail";
import { StaleBanner } from "@/components/sync/StaleBanner";
import { SyncPill } from "@/components/sync/SyncPill";
import { Button, EmptyState, Row, Screen, Skeleton } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";
import { useCatalogItem, useCatalogLoading } from "@/services/sync/catalog";

export function ProductStockScreen({ route, navigation }: ScreenProps<"ProductStock">): ReactNode {
	const { t } = useTranslation(["inventory", "common"]);
	const item = useCatalogItem(route.params.productId);
	const loading = useCatalogLoading();
	return (
		<Screen footer={item && <StockActions item={item} />} width="form">
			<Row justify="between" style={styles.top}>
				<Button
					icon={ArrowLeft}
					label={t("common:back")}
					onPress={navigation.goBack}
					size="small"
					style={styles.back}
					variant="ghost"
				/>
				<SyncPill />
			</Row>
			<StaleBanner />
			{item && <StockDetail item={item} key={item.id} />}
			{!item &&
				(loading ? (
					<Skeleton rows={5} />
				) : (
					<EmptyState message={t("empty.goneHint")} title={t("empty.gone")} />
				))}
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	top: { marginBottom: -theme.space.xs },
	back: { marginLeft: -theme.space.sm },
}));
