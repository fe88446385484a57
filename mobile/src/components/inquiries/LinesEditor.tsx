import type { CatalogItem, Pack } from "@pos/core/api/products";
import { inquiryLimits } from "@pos/core/inquiries/limits";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProductPicker } from "@/components/catalog/ProductPicker";
import { Button, Card, IconButton, QuantityStepper, Row, Stack, Text } from "@/components/ui";
import { useCatalogItem } from "@/services/sync/catalog";
import type { WantedLine } from "./actions";
import { LineStock } from "./labels";

function Line({ line, onChange }: { line: WantedLine; onChange: (lines: WantedLine[]) => void }): ReactNode {
	const { t } = useTranslation("inquiries");
	const name = useCatalogItem(line.productId)?.name ?? t("stock.unlisted");
	return (
		<Card gap="xs" padding="sm">
			<Row>
				<Text grow variant="small" weight="semibold">
					{name}
				</Text>
				<LineStock line={line} />
			</Row>
			<Row justify="between">
				<QuantityStepper
					label={t("lines.quantity", { name })}
					onChange={(qty) => onChange([{ ...line, qty }])}
					value={line.qty}
				/>
				<IconButton icon={Trash} label={t("lines.remove", { name })} onPress={() => onChange([])} />
			</Row>
		</Card>
	);
}

export function LinesEditor({
	lines,
	onChange,
}: {
	lines: WantedLine[];
	onChange: (lines: WantedLine[]) => void;
}): ReactNode {
	const { t } = useTranslation("inquiries");
	const [choosing, setChoosing] = useState(false);
	const add = ({ id }: CatalogItem, pack: Pack | null): void => {
		setChoosing(false);
		if (!lines.some((line) => line.productId === id))
			onChange([...lines, { productId: id, qty: pack?.qty ?? 1 }]);
	};
	return (
		<Stack gap="xs">
			{lines.map((line) => (
				<Line
					key={line.productId}
					line={line}
					onChange={(instead) => onChange(lines.flatMap((each) => (each === line ? instead : each)))}
				/>
			))}
			<Button
				disabled={lines.length >= inquiryLimits.lines}
				icon={Plus}
				label={t("lines.add")}
				onPress={() => setChoosing(true)}
				variant="secondary"
			/>
			{choosing && <ProductPicker onClose={() => setChoosing(false)} onPick={add} />}
		</Stack>
	);
}
