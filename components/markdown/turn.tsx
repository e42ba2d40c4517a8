import type { ReactNode } from "react";
import { View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { Text } from "@/components/ui/text";
import type { Formats } from "@/src/actions/copy-and-share/format";
import type { Turn } from "@/src/markdown/conversation";
import type { Mark } from "@/src/markdown/marks";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { SchemeContext, themedStyles, useTheme } from "@/theme/use-theme";
import { Marked } from "./spans";

interface SpeakerProps {
	turn: Turn;
	formats?: Formats;
	marks: Mark[];
}

/** Who speaks, and the pair for all that they say. An answer's is the top of its bubble. */
export function Speaker({ turn: { role, speaker }, formats, marks }: SpeakerProps): ReactNode {
	const styles = useStyles();
	const isAnswer = role === "answer";
	// The name stands for the whole label, so it shows a match anywhere in that.
	const mark = { start: 0, end: speaker.length, isCurrent: marks.some((own) => own.isCurrent) };
	return (
		<View style={[styles.speaker, isAnswer && [styles.answer, styles.top, styles.answerer]]}>
			<Text
				role="heading"
				variant="chip"
				tone="quiet"
				numberOfLines={1}
				style={[isAnswer && styles.name, !formats && styles.alone]}
			>
				<Marked text={speaker} marks={marks.length > 0 ? [mark] : marks} />
			</Text>
			{formats && <BlockControls formats={formats} labelled={isAnswer} compact />}
		</View>
	);
}

interface BubbleProps {
	role: Turn["role"];
	isFirst: boolean;
	isLast: boolean;
	/** Only as wide as its words. The rows of a longer turn have to agree on a width. */
	hugs: boolean;
	children: ReactNode;
}

/** A row's share of the bubble around a turn. A question's is filled, so it takes the other scheme. */
export function Bubble({ role, isFirst, isLast, hugs, children }: BubbleProps): ReactNode {
	const styles = useStyles();
	const { scheme } = useTheme();
	if (role === "answer")
		return <View style={[styles.answer, isLast && styles.bottom]}>{children}</View>;
	return (
		<View
			testID="question"
			style={[
				styles.question,
				isFirst && [styles.top, styles.padded],
				isLast && styles.bottom,
				hugs && styles.hugging,
			]}
		>
			<SchemeContext value={scheme === "light" ? "dark" : "light"}>{children}</SchemeContext>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	speaker: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		marginTop: SPACE.md,
	},
	answerer: { flexWrap: "wrap", paddingTop: SPACE.md },
	name: { flexGrow: 1 },
	alone: { marginVertical: SPACE.xs },
	// It reaches into the gutters, so that code and tables keep most of their room.
	answer: {
		marginHorizontal: -SPACE.sm,
		paddingHorizontal: SPACE.lg,
		backgroundColor: colors.card,
	},
	question: {
		marginLeft: SIZE.target,
		marginRight: -SPACE.sm,
		paddingHorizontal: SPACE.lg,
		backgroundColor: colors.primary,
	},
	hugging: { alignSelf: "flex-end", marginLeft: 0, maxWidth: "88%" },
	top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
	padded: { paddingTop: SPACE.md },
	bottom: {
		paddingBottom: SPACE.md,
		borderBottomLeftRadius: RADIUS.card,
		borderBottomRightRadius: RADIUS.card,
	},
}));
