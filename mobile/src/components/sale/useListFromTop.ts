import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useRef } from "react";

type ListProps<Item> = Pick<
	FlashListProps<Item>,
	"keyboardShouldPersistTaps" | "maintainVisibleContentPosition"
> & {
	ref: Ref<FlashListRef<Item>>;
};

/** Props for a list that goes back to its top whenever `cause` changes: the best match, or the newest line, is there. */
export function useListFromTop<Item>(cause: unknown): ListProps<Item> {
	const ref = useRef<FlashListRef<Item>>(null);
	useEffect(() => void ref.current?.scrollToOffset({ offset: 0, animated: false }), [cause]);
	return { ref, keyboardShouldPersistTaps: "handled", maintainVisibleContentPosition: { disabled: true } };
}
