import { Share2 } from "lucide-react";
import type { ReactNode } from "react";
import { buttonClass } from "./Button";

/** Opens WhatsApp's chat picker with this page's address. */
export function WhatsAppShare({ label, text }: { label: string; text: string }): ReactNode {
	const message = `${text}\n${location.origin}${location.pathname}`;
	return (
		<a
			className={buttonClass("outline")}
			href={`https://wa.me/?text=${encodeURIComponent(message)}`}
			rel="noreferrer"
			target="_blank"
		>
			<Share2 />
			{label}
		</a>
	);
}
