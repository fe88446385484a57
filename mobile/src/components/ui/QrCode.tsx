import { colors } from "@pos/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

const QUIET_MODULES = 4;

export function QrCode({
	value,
	label,
	size = 200,
}: {
	value: string;
	label: string;
	size?: number;
}): ReactNode {
	const code = encode(value, { ecc: "M", border: QUIET_MODULES });
	const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")));
	return (
		<View aria-label={label} role="img">
			<Svg height={size} viewBox={`0 0 ${code.size} ${code.size}`} width={size}>
				<Rect fill="white" height={code.size} width={code.size} />
				<Path d={squares.join("")} fill={colors.text} />
			</Svg>
		</View>
	);
}
