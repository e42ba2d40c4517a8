import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import type { BlockElement } from "@/src/markdown/elements";
import type { TYPE } from "@/theme/typography";
import { InlineMarkdown } from "./inline-markdown";
import type { RowProps } from "./row-props";

export function variantOf(element: BlockElement): keyof typeof TYPE {
	if (element.kind === "heading")
		return (["title", "subtitle"] as const)[element.level - 1] ?? "body";
	return element.containers[0]?.kind === "footnote" ? "hint" : "body";
}

export function ProsePart({
	row,
	document,
	marks,
	isFromRight,
	selectable,
}: RowProps & { isFromRight: boolean; selectable: boolean }): ReactNode {
	const { element } = row;
	const isAside = element.containers.some(({ kind }) => kind === "quote" || kind === "footnote");
	const heading = element.kind === "heading" && {
		role: "heading" as const,
		"aria-level": element.level,
	};
	return (
		<Text
			selectable={selectable}
			variant={variantOf(element)}
			tone={isAside || (element.kind === "heading" && element.level > 3) ? "quiet" : "text"}
			style={[heading && styles.heading, isFromRight && styles.fromRight]}
			{...heading}
		>
			<InlineMarkdown
				source={row.content}
				document={document}
				marks={marks}
				variant={variantOf(element)}
			/>
		</Text>
	);
}

const styles = StyleSheet.create({
	heading: { fontWeight: "700" },
	fromRight: { writingDirection: "rtl", textAlign: "right" },
});
