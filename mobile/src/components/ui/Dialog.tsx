import { type PropsWithChildren, type ReactNode, useEffect, useId } from "react";
import { Banner } from "./Banner";
import { DialogBox, type DialogBoxProps } from "./DialogBox";
import { FrameContext, useFrame } from "./frame";
import { PromptHost } from "./PromptHost";
import { confirmDiscard, usePrompts } from "./prompts";

interface DialogProps extends DialogBoxProps {
	/** Asks before closing. A `Form` inside says so by itself. */
	dirty?: boolean;
}

/** Open while it is rendered: centred on a wide screen, a sheet on a phone. Escape and Back close it. */
export function Dialog({ dirty, onClose, ...box }: PropsWithChildren<DialogProps>): ReactNode {
	const layer = useId();
	const { frame, formDirty, problem } = useFrame();

	useEffect(() => {
		usePrompts.setState(({ layers }) => ({ layers: [...layers, layer] }));
		return () => usePrompts.setState(({ layers }) => ({ layers: layers.filter((open) => open !== layer) }));
	}, [layer]);

	async function close(): Promise<void> {
		if (!(dirty || formDirty) || (await confirmDiscard())) onClose();
	}

	return (
		<FrameContext value={frame}>
			<DialogBox
				{...box}
				notice={problem ? <Banner message={problem} tone="bad" /> : undefined}
				onClose={close}
				overlay={<PromptHost layer={layer} />}
			/>
		</FrameContext>
	);
}

/** For a screen that listens to the keyboard and must stop while something covers it. */
export const useDialogOpen = (): boolean =>
	usePrompts(({ layers, question }) => layers.length > 0 || question !== null);
