import { useIsMutating, useMutation } from "@tanstack/react-query";
import type { ComponentProps, ReactNode } from "react";
import { Button, toastError } from "@/components/ui";

const mutationKey = ["inquiryAction"];

type Props = Omit<ComponentProps<typeof Button>, "onPress"> & { run: () => Promise<unknown> };

/** A one-tap action. While it runs the others wait, since each depends on the inquiry's version. */
export function ActionButton({ run, ...button }: Props): ReactNode {
	const action = useMutation({ mutationKey, mutationFn: run, onError: (error) => toastError(error) });
	const busy = useIsMutating({ mutationKey }) > 0;
	return (
		<Button
			{...button}
			disabled={busy && !action.isPending}
			loading={action.isPending}
			onPress={() => action.mutate()}
		/>
	);
}
