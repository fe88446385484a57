import { companyRoutes } from "@pos/core/api/company";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button, Field, Icon, Row } from "@/components/ui";
import { files } from "@/devices/files";
import { toBase64 } from "@/lib/base64";
import { logoAddress } from "./logoAddress";

/** A newly picked picture, null for a removed one, or undefined while the saved one stands. */
export type LogoChange = Uint8Array | null | undefined;

interface LogoFieldProps {
	savedId: string | null;
	change: LogoChange;
	error: string | undefined;
	onChange: (change: LogoChange) => void;
	onError: (error: unknown) => void;
}

export function LogoField({ savedId, change, error, onChange, onError }: LogoFieldProps): ReactNode {
	const { t } = useTranslation("company");
	const uri = useMemo(() => {
		// Image decoders go by the bytes, so a JPEG shows under this label too.
		if (change) return `data:image/png;base64,${toBase64(change)}`;
		return change === undefined && savedId ? logoAddress(savedId) : null;
	}, [change, savedId]);

	const pick = (): Promise<void> =>
		files.pickImage(companyRoutes.setLogo.uploadMb).then((image) => {
			if (image) onChange(image.bytes);
		}, onError);

	return (
		<Field error={error} hint={t("logoHint")} label={t("logo")}>
			<Row wrap>
				<View style={styles.preview}>
					{uri ? (
						<Image
							accessibilityLabel={t("logo")}
							contentFit="contain"
							source={{ uri }}
							style={{ width: 88, height: 64 }}
						/>
					) : (
						<Icon color="muted" shape={ImageIcon} size={28} />
					)}
				</View>
				<Button
					label={t(uri ? "changeLogo" : "chooseLogo")}
					onPress={pick}
					size="small"
					variant="secondary"
				/>
				{uri && (
					<Button
						label={t("removeLogo")}
						onPress={() => onChange(savedId ? null : undefined)}
						size="small"
						variant="ghost"
					/>
				)}
			</Row>
		</Field>
	);
}

const styles = StyleSheet.create((theme) => ({
	preview: {
		width: 96,
		height: 72,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radii.card,
		backgroundColor: theme.colors.cream,
	},
}));
