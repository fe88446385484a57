import { CircleAlert, type LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { useWords } from "../../locales/words";
import { Button } from "./Button";

export function EmptyState({
	icon: Icon,
	text,
	children,
}: {
	icon: LucideIcon;
	text: string;
	children?: ReactNode;
}): ReactNode {
	return (
		<div className="card flex flex-col items-center gap-4 px-6 py-10 text-center">
			<Icon className="size-16 rounded-dialog bg-cream p-4 text-brand" />
			<p className="max-w-md text-textSoft" role="status">
				{text}
			</p>
			{children}
		</div>
	);
}

export function LoadFailure({ error, retry }: { error: Error; retry: () => unknown }): ReactNode {
	const { t, explain } = useWords();
	return (
		<EmptyState icon={CircleAlert} text={explain(error)}>
			<Button look="outline" onClick={() => retry()}>
				{t("retry")}
			</Button>
		</EmptyState>
	);
}

export function Skeleton(): ReactNode {
	const { t } = useWords();
	return (
		<div
			aria-label={t("loading")}
			className="h-36 rounded-card bg-border motion-safe:animate-pulse"
			role="status"
		/>
	);
}
