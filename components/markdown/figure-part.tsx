import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Figure } from "@/src/markdown/elements";
import type { RowProps } from "@/src/markdown/rows";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { CodePart } from "./code-part";
import { DrawingPart } from "./drawing-part";
import { ImagePart } from "./image-part";
import { TablePart } from "./table-part";

const NAMES: Record<Figure["kind"], string> = {
	code: "Code",
	table: "Table",
	diagram: "Diagram",
	formula: "Formula",
	image: "Image",
};

export function figureName({
	kind,
	language,
}: {
	kind: Figure["kind"];
	language?: string;
}): string {
	return language || NAMES[kind];
}

function FigureBody({ figure, ...props }: RowProps & { figure: Figure }): ReactNode {
	switch (figure.kind) {
		case "code":
			return <CodePart listing={figure} {...props} />;
		case "table":
			return <TablePart table={figure.table} {...props} />;
		case "image":
			return <ImagePart address={figure.address} {...props} />;
		case "diagram":
		case "formula":
			return <DrawingPart {...props} />;
	}
}

/** A row's share of the card around a figure. The first has its name and controls. */
export function FigurePart({
	controls,
	...props
}: RowProps & { figure: Figure; controls: ReactNode }): ReactNode {
	const styles = useStyles();
	const { row, figure } = props;
	return (
		<View style={[styles.card, row.startsElement && styles.top, row.endsElement && styles.bottom]}>
			{row.startsElement && (
				<View style={styles.banner}>
					<Text variant="chip" tone="quiet" numberOfLines={1} style={styles.name}>
						{figureName(figure)}
					</Text>
					{controls}
				</View>
			)}
			<FigureBody {...props} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	card: { backgroundColor: colors.wash, overflow: "hidden" },
	top: { borderTopLeftRadius: RADIUS.media, borderTopRightRadius: RADIUS.media },
	bottom: { borderBottomLeftRadius: RADIUS.media, borderBottomRightRadius: RADIUS.media },
	banner: { flexDirection: "row", alignItems: "center", minHeight: SIZE.target },
	name: { flex: 1, paddingLeft: SPACE.lg },
}));
