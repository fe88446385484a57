import type { Tone } from "@pos/core/tokens";
import { create } from "zustand";
import { errorMessage } from "@/lib/errors";
import { i18n } from "@/lib/i18n";

interface Question {
	title: string;
	message?: string;
	/** A verb that names the action. */
	confirmLabel: string;
	cancelLabel?: string;
	danger?: boolean;
}

interface Prompts {
	question: (Question & { answer: (yes: boolean) => void }) | null;
	notice: { message: string; tone: Tone } | null;
	/** The open dialogs, last on top. iOS shows a new modal only from inside the top one. */
	layers: string[];
}

export const usePrompts = create<Prompts>(() => ({ question: null, notice: null, layers: [] }));

/** Asks a yes-or-no question. */
export function confirm(question: Question): Promise<boolean> {
	usePrompts.getState().question?.answer(false);
	return new Promise((resolve) => {
		const answer = (yes: boolean): void => {
			usePrompts.setState({ question: null });
			resolve(yes);
		};
		usePrompts.setState({ question: { ...question, answer } });
	});
}

export const confirmDiscard = (): Promise<boolean> =>
	confirm({
		title: i18n.t("unsaved.title"),
		message: i18n.t("unsaved.message"),
		confirmLabel: i18n.t("unsaved.discard"),
		cancelLabel: i18n.t("unsaved.keep"),
		danger: true,
	});

/** A short message that goes away by itself. */
export const toast = (message: string, tone: Tone = "good"): void =>
	usePrompts.setState({ notice: { message, tone } });

export const toastError = (error: unknown): void => toast(errorMessage(error), "bad");
