import type { Tone } from "@pos/core/tokens";
import type { ReactNode } from "react";
import { toneStyle } from "./Badge";

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
	return (
		<p
			className="rounded-card px-4 py-3 text-sm"
			role={tone === "bad" ? "alert" : "status"}
			style={toneStyle(tone)}
		>
			{children}
		</p>
	);
}
