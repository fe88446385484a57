import { Image } from "expo-image";
import Hammer from "lucide-react-native/icons/hammer";
import { type ReactNode, useState } from "react";
import { Icon } from "@/components/ui";
import { useCompany } from "@/store/session";
import { logoAddress } from "./logoAddress";

/** The shop's logo, or the app's hammer when there is none or it cannot be fetched. */
export function ShopMark(): ReactNode {
	const { logoFileId } = useCompany();
	const [failedId, setFailedId] = useState<string>();
	if (!logoFileId || failedId === logoFileId) return <Icon color="brand" shape={Hammer} size={30} />;
	return (
		<Image
			accessibilityLabel=""
			contentFit="contain"
			onError={() => setFailedId(logoFileId)}
			source={{ uri: logoAddress(logoFileId) }}
			style={{ width: 80, height: 36 }}
		/>
	);
}
