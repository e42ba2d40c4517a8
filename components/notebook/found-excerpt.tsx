import type { ReactNode } from "react";
import { View } from "react-native";
import { MarkedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { marksWithin } from "@/src/markdown/marks";
import { cutBetweenCharacters } from "@/src/utils/text";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import type { Found } from "./use-notebook-find";

const CONTEXT = 70;
/** A match this near the start of a text is in view once its card is. */
const NEAR = { characters: 300, lines: 6 };

/** The words around a match that the card does not show: in a picture, a PDF or far down a text. */
export function FoundExcerpt({ found, isText }: { found: Found; isText: boolean }): ReactNode {
	const styles = useStyles();
	const { text, marks, current } = found;
	const mark = marks[current ?? 0];
	if (!mark) return null;
	const isNear =
		mark.start < NEAR.characters && text.slice(0, mark.start).split("\n").length <= NEAR.lines;
	if (isText && (isNear || current === undefined)) return null;

	const start = cutBetweenCharacters(text, Math.max(0, mark.start - CONTEXT)).length;
	const end = cutBetweenCharacters(text, mark.end + CONTEXT).length;
	const stressed = marks.map((each, index) => ({ ...each, isCurrent: index === current }));
	const shown = marksWithin(stressed, start, end - start);
	return (
		<View testID="excerpt" style={styles.excerpt}>
			<Text variant="small" selectable>
				{start > 0 && "…"}
				<MarkedText
					text={text.slice(start, end).replace(/\s/g, " ")}
					marks={shown}
					current={shown.findIndex(({ isCurrent }) => isCurrent)}
				/>
				{end < text.length && "…"}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	excerpt: { padding: SPACE.md, borderRadius: RADIUS.media, backgroundColor: colors.page },
}));
