import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useSingleTap } from "@/components/ui/use-single-tap";
import { useTheme } from "@/theme/use-theme";

/** Words to tap within a `Text`. */
export function InlineLink({ onPress, style, ...props }: TextProps): ReactNode {
	const { colors } = useTheme();
	const press = useSingleTap(onPress);
	return <Text role="link" style={[{ color: colors.link }, style]} onPress={press} {...props} />;
}
