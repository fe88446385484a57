import { type Tone, tones } from "@pos/core/tokens";
import type { CSSProperties, ReactNode } from "react";

export const toneStyle = (tone: Tone): CSSProperties => ({
	background: tones[tone].fill,
	color: tones[tone].text,
});

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
	return (
		<span
			className="inline-flex shrink-0 items-center gap-1.5 rounded-dialog px-2.5 py-1 text-xs font-medium"
			style={toneStyle(tone)}
		>
			{children}
		</span>
	);
}
