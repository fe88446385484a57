import { X } from "lucide-react";
import { type ReactNode, useEffect, useId, useRef } from "react";
import { useWords } from "../../locales/words";
import { Button } from "./Button";

/** A sheet from the bottom on a phone, centred on a wider screen. */
export function Dialog({
	title,
	onClose,
	children,
}: {
	title: string;
	onClose: () => void;
	children: ReactNode;
}): ReactNode {
	const { t } = useWords();
	const dialog = useRef<HTMLDialogElement>(null);
	const titleId = useId();
	useEffect(() => dialog.current?.showModal(), []);
	return (
		<dialog
			aria-labelledby={titleId}
			className="mx-auto mt-auto max-h-[94%] w-full max-w-none rounded-t-dialog bg-card px-4 pt-3 pb-[max(1rem,env(safe-area-inset-bottom))] backdrop:bg-scrim large:my-auto large:max-w-md large:rounded-dialog large:px-6 large:pb-6"
			onClose={onClose}
			ref={dialog}
		>
			<div className="mb-2 flex items-center justify-between gap-2">
				<h2 className="text-xl font-semibold" id={titleId}>
					{title}
				</h2>
				<Button
					aria-label={t("close")}
					className="-mr-3"
					look="quiet"
					onClick={() => dialog.current?.close()}
				>
					<X />
				</Button>
			</div>
			<div className="flex flex-col gap-4">{children}</div>
		</dialog>
	);
}
