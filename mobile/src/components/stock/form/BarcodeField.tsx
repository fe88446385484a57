import type { ReactNode } from "react";
import { ScanButton } from "@/components/scan/ScanDialog";
import { FormText } from "@/components/ui";
import type { ProductForm } from "./productForm";

interface BarcodeFieldProps {
	form: ProductForm;
	name: "barcode" | `extraBarcodes.${number}.code` | `packs.${number}.barcode`;
	label: string;
	/** Another button inside the box. */
	trailing?: ReactNode;
}

export function BarcodeField({ form, name, label, trailing }: BarcodeFieldProps): ReactNode {
	return (
		<FormText
			autoCapitalize="characters"
			autoCorrect={false}
			form={form}
			label={label}
			name={name}
			// A keyboard-style scanner ends with Enter, which must not save a half-filled form.
			onSubmitEditing={undefined}
			trailing={
				<>
					<ScanButton onScan={(code) => form.setValue(name, code, { shouldDirty: true })} />
					{trailing}
				</>
			}
		/>
	);
}
