import type { ReactNode } from "react";
import { Text } from "react-native";
import type { TextRange } from "@/src/types/text-range";
import { themedStyles } from "@/theme/use-theme";

interface MarkedTextProps {
	text: string;
	/** In order and not overlapping. */
	marks: TextRange[];
	/** The place in `marks` of the one to stress. */
	current?: number;
}

/** Text with search matches marked. It goes inside a `Text`, whose type it takes. */
export function MarkedText({ text, marks, current }: MarkedTextProps): ReactNode {
	const styles = useStyles();
	const pieces = marks.flatMap(({ start, end }, index) => [
		text.slice(marks[index - 1]?.end ?? 0, start),
		<Text key={start} testID="match" style={[styles.mark, index === current && styles.current]}>
			{text.slice(start, end)}
		</Text>,
	]);
	return [...pieces, text.slice(marks.at(-1)?.end ?? 0)];
}

const useStyles = themedStyles((colors) => ({
	mark: { color: colors.text, backgroundColor: colors.mark },
	current: { backgroundColor: colors.markCurrent },
}));
