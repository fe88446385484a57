import { colors } from "@pos/core/tokens";
import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Inbox from "lucide-react-native/icons/inbox";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ConnectionError, errorMessage } from "@/lib/errors";
import { type Action, Banner } from "./Banner";
import { Button } from "./Button";
import { Icon, type IconShape } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";

export interface EmptyStateProps {
	title: string;
	/** What to do next. */
	message?: string;
	icon?: IconShape;
	action?: Action;
}

export function EmptyState({
	title,
	message,
	icon = Inbox,
	action,
	children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
	return (
		<Stack align="center" justify="center" padding="lg" style={styles.empty}>
			<View style={styles.halo}>
				<Icon color="brand" shape={icon} size={32} />
			</View>
			<Text align="center" variant="subheading">
				{title}
			</Text>
			{!!message && (
				<Text align="center" color="muted" style={styles.message} variant="small">
					{message}
				</Text>
			)}
			{action && <Button label={action.label} onPress={action.onPress} />}
			{children}
		</Stack>
	);
}

interface FailureProps {
	error: unknown;
	onRetry?: () => unknown;
}

export function ErrorState({ error, onRetry, children }: PropsWithChildren<FailureProps>): ReactNode {
	const { t } = useTranslation();
	const offline = error instanceof ConnectionError;
	return (
		<EmptyState
			action={onRetry && { label: t("retry"), onPress: onRetry }}
			icon={offline ? WifiOff : CircleAlert}
			message={errorMessage(error)}
			title={t(offline ? "offline" : "errors.loadFailed")}
		>
			{children}
		</EmptyState>
	);
}

/** Above data that is still shown after its refresh failed. */
export function StaleBanner({ error, onRetry }: Required<FailureProps>): ReactNode {
	const { t } = useTranslation();
	const offline = error instanceof ConnectionError;
	return (
		<Banner
			action={{ label: t("retry"), onPress: onRetry }}
			icon={offline ? WifiOff : undefined}
			message={offline ? t("errors.stale") : errorMessage(error)}
			tone="warning"
		/>
	);
}

export function Skeleton({ rows = 1, height = 56 }: { rows?: number; height?: number }): ReactNode {
	const { t } = useTranslation();
	const fades = Array.from({ length: rows }, (_unused, row) => 1 - row / (rows + 1));
	return (
		<Stack aria-label={t("loading")} gap="xs" role="progressbar">
			{fades.map((opacity) => (
				<View key={opacity} style={styles.bone(height, opacity)} />
			))}
		</Stack>
	);
}

export function Spinner(): ReactNode {
	const { t } = useTranslation();
	return <ActivityIndicator aria-label={t("loading")} color={colors.brand} />;
}

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }): ReactNode {
	const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
	return (
		<Stack gap="xxs">
			<Text color="muted" variant="small">
				{label}
			</Text>
			<View
				aria-label={label}
				aria-valuemax={100}
				aria-valuemin={0}
				aria-valuenow={percent}
				role="progressbar"
				style={styles.track}
			>
				<View style={styles.progress(percent)} />
			</View>
		</Stack>
	);
}

interface QueryViewProps<Data> {
	query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };
	children: (data: Data) => ReactNode;
}

/** One record's loading, failed and stale states. */
export function QueryView<Data>({
	query: { data, error, refetch },
	children,
}: QueryViewProps<Data>): ReactNode {
	if (data === undefined)
		return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={4} />;
	return (
		<>
			{error && <StaleBanner error={error} onRetry={refetch} />}
			{children(data)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	empty: { flexGrow: 1 },
	halo: { padding: theme.space.md, borderRadius: 32, backgroundColor: theme.colors.cream },
	message: { maxWidth: 400 },
	bone: (height: number, opacity: number) => ({
		height,
		opacity,
		borderRadius: theme.radii.card,
		backgroundColor: theme.tones.neutral.fill,
	}),
	track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: theme.colors.brandTint },
	progress: (percent: number) => ({ width: `${percent}%`, height: 8, backgroundColor: theme.colors.brand }),
}));
