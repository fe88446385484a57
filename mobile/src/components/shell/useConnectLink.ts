import { useEffect } from "react";
import { Linking } from "react-native";
import { confirm } from "@/components/ui";
import { i18n } from "@/lib/i18n";
import { serverInLink } from "@/lib/serverUrl";
import { endSession, useSession } from "@/store/session";
import { serverAddress, useSettings } from "@/store/settings";

/** Anyone can send a link, so the user sees the address first, and a token never follows to another server. */
async function offerServer(link: string | null): Promise<void> {
	const serverUrl = link && serverInLink(link);
	if (!serverUrl || serverUrl === serverAddress()) return;
	const signedIn = useSession.getState().token !== null;
	const agreed = await confirm({
		title: i18n.t("access:connect.title"),
		message: i18n.t(signedIn ? "access:connect.switching" : "access:connect.message", { server: serverUrl }),
		confirmLabel: i18n.t("access:connect.confirm"),
	});
	if (!agreed) return;
	endSession("signedOut");
	useSettings.setState({ serverUrl });
}

export function useConnectLink(): void {
	useEffect(() => {
		void Linking.getInitialURL().then(offerServer);
		const listener = Linking.addEventListener("url", ({ url }) => void offerServer(url));
		return () => listener.remove();
	}, []);
}
