import type { Paper } from "@pos/core/api/printing";
import type { PaperDesign } from "@pos/core/receipt/printers";
import { factLine, type Receipt } from "@pos/core/receipt/receipt";
import { type Emphasis, pair, type SlipBlock, slipBlocks } from "@pos/core/receipt/slip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Divider, QrCode, Row, Stack, Text } from "@/components/ui";
import { exampleReceipt } from "@/services/printing/print";
import { useStationery } from "@/services/printing/stationery";
import { useCompany } from "@/store/session";

const paperWidths: Record<Paper, number> = { "58mm": 232, "80mm": 320, A4: 480 };
const LOGO_HEIGHT = 56;

const textLooks = {
	plain: { variant: "caption" },
	bold: { variant: "caption", weight: "semibold" },
	large: { variant: "subheading" },
} as const satisfies Record<Emphasis, object>;

function Block({ block }: { block: SlipBlock }): ReactNode {
	const { t } = useTranslation("printing");
	switch (block.kind) {
		case "rule":
			return (
				<View style={styles.rule}>
					<Divider />
				</View>
			);
		case "qr":
			return (
				<Row justify="center">
					<QrCode label={t("templates.qr")} size={112} value={block.url} />
				</Row>
			);
		case "text":
			return (
				<Text {...textLooks[block.emphasis]} align={block.centred ? "center" : "left"}>
					{block.text || " "}
				</Text>
			);
		case "pair":
			return (
				<Row align="start">
					<Text {...textLooks[block.emphasis]} grow>
						{block.left}
					</Text>
					<Text {...textLooks[block.emphasis]}>{block.right}</Text>
				</Row>
			);
	}
}

function Blocks({ blocks }: { blocks: SlipBlock[] }): ReactNode {
	return blocks.map((block, place) => <Block block={block} key={place} />);
}

/** A sheet at the width of a screen: its parts in their order, with the table cut down to two columns. */
function Sheet({ receipt, logo }: { receipt: Receipt; logo: ReactNode }): ReactNode {
	const { headings, link, legend } = receipt;
	return (
		<Stack gap="xs">
			<Row align="start">
				<Stack gap="none" grow>
					{logo}
					<Text variant="small" weight="semibold">
						{receipt.shop}
					</Text>
				</Stack>
				<Stack gap="none" grow>
					<Text align="right" color="brand" variant="subheading">
						{receipt.title}
					</Text>
					<Text align="right" color="muted" numberOfLines={1} variant="caption">
						{receipt.number.value}
					</Text>
				</Stack>
			</Row>
			<Text color="soft" variant="caption">
				{receipt.issuerLines.join("\n")}
			</Text>
			<View style={styles.brandRule} />
			<Text variant="caption">
				{[...receipt.headerLines, ...receipt.sections.flatMap(({ facts }) => facts.map(factLine))].join("\n")}
			</Text>
			<View style={styles.band("brandTint")}>
				<Block block={pair({ label: headings.description, value: headings.total }, "bold")} />
			</View>
			<Stack gap="none" style={styles.inset}>
				<Blocks
					blocks={[
						...receipt.items.map((item) =>
							pair({ label: `${item.quantity} · ${item.description}`, value: item.total }),
						),
						{ kind: "rule" },
						...receipt.sums.map((fact) => pair(fact)),
					]}
				/>
			</Stack>
			<View style={styles.band("cream")}>
				<Block block={pair(receipt.total, "large")} />
			</View>
			<Row align="start">
				<Text grow variant="caption">
					{[...receipt.footerLines, legend].join("\n")}
				</Text>
				{link && <Block block={{ kind: "qr", url: link.url }} />}
			</Row>
		</Stack>
	);
}

/** An example sale on the template's paper. */
export function ReceiptPreview({ design }: { design: PaperDesign }): ReactNode {
	const { t } = useTranslation("printing");
	const receipt = exampleReceipt(useCompany(), design);
	const { logo } = useStationery();
	const onRoll = design.paper !== "A4";
	const picture = design.showLogo && logo && (
		<Image
			aria-label={t("templates.logo")}
			resizeMode="contain"
			source={{ uri: logo.dataUrl }}
			style={styles.logo(logo.raster.width / logo.raster.height, onRoll)}
		/>
	);
	return (
		<View style={styles.paper(paperWidths[design.paper])} testID="receipt-preview">
			{onRoll ? (
				<>
					{picture}
					<Blocks blocks={slipBlocks(receipt)} />
				</>
			) : (
				<Sheet logo={picture} receipt={receipt} />
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	paper: (maxWidth: number) => ({
		width: "100%",
		maxWidth,
		alignSelf: "center",
		padding: theme.space.md,
		borderWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: "white",
	}),
	logo: (aspect: number, onRoll: boolean) => ({
		width: Math.min(LOGO_HEIGHT * aspect, 150),
		height: LOGO_HEIGHT,
		marginBottom: theme.space.xs,
		...(onRoll && { alignSelf: "center", filter: "grayscale(1)" }),
	}),
	rule: { paddingVertical: theme.space.xs },
	brandRule: { height: 2, backgroundColor: theme.colors.brand },
	inset: { paddingHorizontal: theme.space.xxs },
	band: (fill: "brandTint" | "cream") => ({ padding: theme.space.xxs, backgroundColor: theme.colors[fill] }),
}));
