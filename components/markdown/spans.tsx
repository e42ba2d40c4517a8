import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { MarkedText } from "@/components/ui/marked-text";
import { useSingleTap } from "@/components/ui/use-single-tap";
import type { Mark } from "@/src/markdown/marks";
import { useTheme } from "@/theme/use-theme";

export function Marked({ text, marks }: { text: string; marks: Mark[] }): ReactNode {
	if (marks.length === 0) return text;
	return <MarkedText text={text} marks={marks} current={marks.findIndex((m) => m.isCurrent)} />;
}

/** Words to tap within a `Text`. */
export function InlineLink({ onPress, style, ...props }: TextProps): ReactNode {
	const { colors } = useTheme();
	const press = useSingleTap(onPress);
	return <Text role="link" style={[{ color: colors.link }, style]} onPress={press} {...props} />;
}
