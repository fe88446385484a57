import { type SearchMode, searchModes } from "@pos/core/api/products";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScanButton } from "@/components/scan/ScanDialog";
import { Row, SearchField, Segmented } from "@/components/ui";

export interface ProductSearch {
	q: string;
	mode: SearchMode;
}

export const emptySearch: ProductSearch = { q: "", mode: "name" };

interface ProductSearchBarProps {
	value: ProductSearch;
	onChange: (search: ProductSearch) => void;
	/** Takes what the camera reads. Left out, the code is searched for. */
	onScan?: (code: string) => void;
	onSubmit?: () => void;
	autoFocus?: boolean;
	ref?: Ref<TextInput>;
}

/** The search field with its camera button, and the three modes: beside it where there is room, else below. */
export function ProductSearchBar({
	value,
	onChange,
	onScan,
	onSubmit,
	...input
}: ProductSearchBarProps): ReactNode {
	const { t } = useTranslation("sale");
	const searchForCode = (q: string): void =>
		onChange({ q, mode: value.mode === "code" ? "name" : value.mode });
	return (
		<Row wrap>
			<View style={styles.field}>
				<SearchField
					{...input}
					blurOnSubmit={false}
					label={t("search.label")}
					maxLength={200}
					onChange={(q) => onChange({ ...value, q })}
					onSubmitEditing={onSubmit}
					placeholder={t(`search.placeholders.${value.mode}`)}
					trailing={<ScanButton onScan={onScan ?? searchForCode} />}
					value={value.q}
				/>
			</View>
			<View style={styles.modes}>
				<Segmented
					label={t("search.by")}
					onChange={(mode) => onChange({ ...value, mode })}
					options={searchModes.map((mode) => ({ value: mode, label: t(`search.modes.${mode}`) }))}
					value={value.mode}
				/>
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({
	field: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
	modes: { flexGrow: 1 },
});
