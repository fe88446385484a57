import { createContext, useMemo, useState } from "react";

/** How a form reaches the screen or dialog around it. */
interface Frame {
	setDirty(dirty: boolean): void;
	setProblem(message: string | undefined): void;
}

export const FrameContext = createContext<Frame | null>(null);

export function useFrame(): { frame: Frame; formDirty: boolean; problem: string | undefined } {
	const [formDirty, setDirty] = useState(false);
	const [problem, setProblem] = useState<string>();
	const frame = useMemo(() => ({ setDirty, setProblem }), []);
	return { frame, formDirty, problem };
}
