import type { ComponentProps, MouseEvent, ReactNode } from "react";
import { goTo } from "../../lib/navigation";

/** A link within the shop's pages. With a modifier key the browser handles it, as for a new tab. */
export function Link({ href, ...anchor }: ComponentProps<"a"> & { href: string }): ReactNode {
	const follow = (event: MouseEvent): void => {
		if (event.metaKey || event.ctrlKey || event.shiftKey || event.altKey) return;
		event.preventDefault();
		goTo(href);
	};
	return <a href={href} onClick={follow} {...anchor} />;
}
