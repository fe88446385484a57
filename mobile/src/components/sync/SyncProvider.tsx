import AppWindow from "lucide-react-native/icons/app-window";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { recoverInterruptedSale } from "@/components/sale/interruptedSale";
import { EmptyState, Screen, Spinner, Stack } from "@/components/ui";
import { KeyboardScanner } from "@/devices/keyboardScanner";
import { watchNetwork } from "@/devices/network";
import { engine } from "@/services/sync/engine";
import { useStorageClaim } from "@/services/sync/installation";
import { useCompany, useUser } from "@/store/session";

/** A phone stops the stream in the background, and a network that comes or goes breaks it without a word. */
function followTheDevice(): () => void {
	const { link } = engine;
	const foreground = AppState.addEventListener("change", (state) => state === "active" && link.reconnect());
	const stopWatching = watchNetwork((online) => (online ? link.reconnect() : link.markOffline()));
	return () => {
		foreground.remove();
		stopWatching();
	};
}

/** Wraps the app while a user is signed in and the company exists. Screens show once the stored data is read. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
	const { t } = useTranslation("sync");
	const { id: userId, role } = useUser();
	const { id: shopId, env } = useCompany();
	const claim = useStorageClaim();
	const [opened, setOpened] = useState<boolean | Error>(false);

	useEffect(() => {
		if (claim !== "ours") return;
		engine.start({ shopId, env, userId, role }).then(() => {
			void recoverInterruptedSale();
			setOpened(true);
		}, setOpened);
		return () => engine.stop();
	}, [claim, shopId, env, userId, role]);
	useEffect(followTheDevice, []);

	if (opened === true) {
		return (
			<>
				{children}
				<KeyboardScanner />
			</>
		);
	}
	const problem = opened ? "failed" : claim;
	return (
		<Screen scroll={false}>
			<Stack grow justify="center">
				{problem === null || problem === "ours" ? (
					<Spinner />
				) : (
					<EmptyState
						icon={problem === "otherTab" ? AppWindow : CircleAlert}
						message={t(`storage.${problem}.message`, { cause: opened ? String(opened.cause ?? opened) : "" })}
						title={t(`storage.${problem}.title`)}
					/>
				)}
			</Stack>
		</Screen>
	);
}
