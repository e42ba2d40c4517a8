import type { ComponentProps, ReactNode } from "react";
import { Text as NativeText } from "react-native";
import type { Palette } from "@/theme/palette";
import { TYPE } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";

interface TextProps extends ComponentProps<typeof NativeText> {
	variant?: keyof typeof TYPE;
	tone?: keyof Palette;
	centered?: boolean;
}

export function Text({
	variant = "body",
	tone = "text",
	centered,
	style,
	...props
}: TextProps): ReactNode {
	const { colors } = useTheme();
	return (
		<NativeText
			style={[TYPE[variant], { color: colors[tone] }, centered && { textAlign: "center" }, style]}
			{...props}
		/>
	);
}
