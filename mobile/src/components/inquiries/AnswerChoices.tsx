import type { Inquiry } from "@pos/core/api/inquiries";
import { canSupply } from "@pos/core/inquiries/public-product";
import { isAnswerable } from "@pos/core/inquiries/states";
import Ban from "lucide-react-native/icons/ban";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import PenLine from "lucide-react-native/icons/pen-line";
import Repeat from "lucide-react-native/icons/repeat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Columns, Section } from "@/components/ui";
import { useCatalogItem } from "@/services/sync/catalog";
import { ActionButton } from "./ActionButton";
import { AnswerDialog, type TypedAnswer } from "./AnswerDialog";
import { sendAnswer } from "./actions";

/** The one-tap answers go away as soon as anyone answers, so a second answer is always meant. */
export function AnswerChoices({ inquiry }: { inquiry: Inquiry }): ReactNode {
	const { t } = useTranslation("inquiries");
	const [typing, setTyping] = useState<TypedAnswer | null>(null);
	const [reopenedAt, setReopenedAt] = useState<number | null>(null);
	const { status, kind, version } = inquiry;
	const asksHold = status === "open" && kind === "hold";
	const unfolded = status === "open" || reopenedAt === version;
	const item = useCatalogItem(inquiry.productId);
	const covered = item !== undefined && canSupply(item, inquiry.qty ?? 0);
	const look = { variant: "neutral", size: "small", grow: true } as const;
	return (
		<>
			{isAnswerable(status) && !unfolded && (
				<Button
					label={t(inquiry.answer ? "answer.again" : "answer.title")}
					onPress={() => setReopenedAt(version)}
					variant="ghost"
				/>
			)}
			{unfolded && (
				<Section plain title={t(asksHold ? "answer.cannotHold" : "answer.title")}>
					{!asksHold && (
						<ActionButton
							icon={Check}
							label={t("answer.inStock")}
							run={() => sendAnswer(inquiry, { kind: "inStock" })}
							variant={covered ? "primary" : "neutral"}
						/>
					)}
					<Columns gap="xs" minWidth={150}>
						<Button
							{...look}
							icon={CalendarClock}
							label={t("answer.arrives")}
							onPress={() => setTyping("arrives")}
						/>
						<Button
							{...look}
							icon={Repeat}
							label={t("answer.alternative")}
							onPress={() => setTyping("alternative")}
						/>
						<ActionButton
							{...look}
							icon={Ban}
							label={t("answer.notCarried")}
							run={() => sendAnswer(inquiry, { kind: "notCarried" })}
						/>
						<Button {...look} icon={PenLine} label={t("answer.words")} onPress={() => setTyping("words")} />
					</Columns>
				</Section>
			)}
			{typing && <AnswerDialog inquiry={inquiry} kind={typing} onClose={() => setTyping(null)} />}
		</>
	);
}
