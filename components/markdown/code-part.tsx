import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { codeWidth, widthOf } from "@/src/markdown/measures";
import { onceEach } from "@/src/utils/once-each";
import { SPACE } from "@/theme/sizes";
import { Marked } from "./marked";
import type { RowProps } from "./row-props";
import { Sideways } from "./sideways";
import { useCharacterWidth } from "./use-character-width";

interface Listing {
	code: string;
	language: string;
}

const widthOfListing = onceEach(({ code }: Listing) => codeWidth(code));

export function CodePart({ row, marks, listing }: RowProps & { listing: Listing }): ReactNode {
	const characterWidth = useCharacterWidth("code");
	const width = widthOfListing(listing);
	const code = (
		<View style={[styles.code, row.endsLeaf && styles.end]}>
			<Text
				selectable
				variant="code"
				style={[styles.text, { minWidth: (width ?? 0) * characterWidth }]}
			>
				<Marked text={row.content} marks={marks} />
			</Text>
		</View>
	);
	if (width === null) return code;
	const current = marks.find((mark) => mark.isCurrent);
	const line = current && row.content.slice(0, current.start).split("\n").at(-1);
	return (
		<Sideways row={row} reveal={line === undefined ? undefined : widthOf(line) * characterWidth}>
			{code}
		</Sideways>
	);
}

const styles = StyleSheet.create({
	code: { paddingHorizontal: SPACE.lg },
	end: { paddingBottom: SPACE.lg },
	text: { writingDirection: "ltr", textAlign: "left" },
});
