import type { InquiryReceipt, NewInquiry } from "@pos/core/api/inquiries";
import { parseTypedNumber } from "@pos/core/format";
import { inquiryLimits } from "@pos/core/inquiries/limits";
import { requestPath } from "@pos/core/inquiries/links";
import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactNode, useEffect, useRef, useState } from "react";
import { Button } from "../../components/ui/Button";
import { Field } from "../../components/ui/Field";
import { Notice } from "../../components/ui/Notice";
import { goTo } from "../../lib/navigation";
import { useWords } from "../../locales/words";
import { callShop, ShopRefusal } from "../../services/api";
import { saveDraft, useQuestion } from "../../store/question";
import { rememberRequest, useVisitor } from "../../store/visitor";

const FIELDS = ["contact", "name", "message", "qty"];

const tokensSent = new Map<string, string>();

/** The same request keeps its token, so that sending it again after a lost reply still leads to its link. */
function tokenFor(request: object): string {
	const key = JSON.stringify(request);
	const random = crypto.getRandomValues(new Uint8Array(16));
	const token =
		tokensSent.get(key) ?? Array.from(random, (byte) => byte.toString(16).padStart(2, "0")).join("");
	tokensSent.set(key, token);
	return token;
}

interface RequestFormProps {
	request: Pick<NewInquiry, "kind" | "productId" | "lines">;
	action: string;
	firstMessage?: string;
	onSent: () => void;
}

/** The server checks every field and names each cause, so the page ships no second copy of the rules. */
export function RequestForm({ request, action, firstMessage = "", onSent }: RequestFormProps): ReactNode {
	const { t, explain, language } = useWords();
	const { contact, name } = useVisitor();
	const subject = `${request.kind} ${request.productId ?? firstMessage}`;
	const message = useQuestion(({ drafts }) => drafts[subject] ?? firstMessage);
	const [qty, setQty] = useState("1");
	const form = useRef<HTMLFormElement>(null);

	const send = useMutation({
		mutationFn: () => {
			const body = { ...request, contact, name, message, language, qty: parseTypedNumber(qty) ?? qty };
			return callShop<InquiryReceipt>("/stock-inquiries", { ...body, token: tokenFor(body) });
		},
		onSuccess: ({ token }) => {
			if (!token) return;
			tokensSent.clear();
			rememberRequest(token);
			saveDraft(subject, undefined);
			onSent();
			goTo(requestPath(token));
		},
	});
	useEffect(() => {
		if (send.error) form.current?.querySelector<HTMLElement>("[aria-invalid=true]")?.focus();
	}, [send.error]);

	const issues = send.error instanceof ShopRefusal ? send.error.issues : [];
	const errorOf = (field: string): string | undefined => {
		const issue = issues.find(({ details }) => details.field === field);
		return issue && explain(issue);
	};
	const otherProblem =
		issues.length > 0 ? issues.find(({ details }) => !FIELDS.includes(details.field ?? "")) : send.error;
	const submit = (event: FormEvent): void => {
		event.preventDefault();
		send.mutate();
	};
	const isUnlisted = !request.productId && !request.lines;
	const messageField = (
		<Field
			error={errorOf("message")}
			label={t(isUnlisted ? "wanted" : "message")}
			maxLength={inquiryLimits.message}
			multiline
			onChange={(text) => saveDraft(subject, text)}
			value={message}
		/>
	);
	return (
		<form className="flex flex-col gap-3" onSubmit={submit} ref={form}>
			{isUnlisted && messageField}
			{request.productId && (
				<Field
					error={errorOf("qty")}
					inputMode="decimal"
					label={t("quantityNeeded")}
					maxLength={11}
					onChange={setQty}
					value={qty}
				/>
			)}
			<Field
				autoCapitalize="none"
				autoComplete="email"
				error={errorOf("contact")}
				hint={t("contactHint")}
				inputMode="email"
				label={t("contact")}
				maxLength={inquiryLimits.contact}
				onChange={(typed) => useVisitor.setState({ contact: typed })}
				value={contact}
			/>
			<Field
				autoComplete="name"
				error={errorOf("name")}
				label={t("name")}
				maxLength={inquiryLimits.name}
				onChange={(typed) => useVisitor.setState({ name: typed })}
				value={name}
			/>
			{!isUnlisted && request.kind !== "notify" && messageField}
			<div className="bottom-0 flex flex-col gap-3 desktop:sticky">
				{otherProblem && <Notice tone="bad">{explain(otherProblem)}</Notice>}
				{send.data?.token === null && <Notice tone="info">{t("alreadySent")}</Notice>}
				<Button disabled={send.isPending} type="submit">
					{send.isPending ? t("sending") : action}
				</Button>
			</div>
			<p className="text-xs text-textMuted">{t("privacy")}</p>
		</form>
	);
}
