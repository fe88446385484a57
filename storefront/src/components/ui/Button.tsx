import type { ComponentProps, ReactNode } from "react";

const looks = {
	solid: "border-brand bg-brand text-textOnBrand hover:bg-brandDeep active:bg-brandDeep",
	outline: "border-brand text-brand hover:bg-brandTint active:bg-brandTint",
	quiet: "border-transparent text-brand hover:bg-brandTint active:bg-brandTint",
};
type Look = keyof typeof looks;

/** Also for links that look like buttons. */
export const buttonClass = (look: Look): string =>
	`inline-flex min-h-12 min-w-12 items-center justify-center gap-2 rounded-control border px-3 py-1 text-center text-sm font-semibold transition-colors disabled:opacity-60 [&>svg]:size-5 [&>svg]:shrink-0 ${looks[look]}`;

export function Button({
	look = "solid",
	className = "",
	...button
}: ComponentProps<"button"> & { look?: Look }): ReactNode {
	return <button className={`${buttonClass(look)} ${className}`} type="button" {...button} />;
}
