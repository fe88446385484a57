import { parseTypedNumber, toTypedNumber } from "@pos/core/format";
import { difference, MAX_QUANTITY, r3, sum } from "@pos/core/money";
import { Minus, Plus, Trash2 } from "lucide-react";
import { type ReactNode, useState } from "react";
import { useWords } from "../../locales/words";

const box = "h-12 shrink-0 rounded-control border border-controlBorder bg-card";
const step = `${box} grid w-12 place-items-center hover:bg-brandTint active:bg-brandTint`;

/** Stepping down from one gives zero. Text that is no quantity goes back to the last good one on leaving. */
export function Stepper({
	name,
	value,
	onChange,
}: {
	name: string;
	value: number;
	onChange: (qty: number) => void;
}): ReactNode {
	const { t } = useWords();
	const [typed, setTyped] = useState<string | null>(null);
	const type = (text: string): void => {
		setTyped(text);
		const qty = r3(parseTypedNumber(text) ?? 0);
		if (qty > 0 && qty <= MAX_QUANTITY) onChange(qty);
	};
	return (
		<div className="flex gap-2">
			<button
				aria-label={t(value > 1 ? "fewer" : "remove", { name })}
				className={step}
				onClick={() => onChange(Math.max(0, difference(value, 1)))}
				type="button"
			>
				{value > 1 ? <Minus size={20} /> : <Trash2 size={20} />}
			</button>
			<input
				aria-label={t("quantityOf", { name })}
				className={`${box} w-14 text-center font-semibold`}
				inputMode="decimal"
				maxLength={11}
				onBlur={() => setTyped(null)}
				onChange={(event) => type(event.target.value)}
				onFocus={(event) => event.target.select()}
				value={typed ?? toTypedNumber(value)}
			/>
			<button
				aria-label={t("oneMore", { name })}
				className={step}
				onClick={() => onChange(Math.min(MAX_QUANTITY, sum([value, 1])))}
				type="button"
			>
				<Plus size={20} />
			</button>
		</div>
	);
}
