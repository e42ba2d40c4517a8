import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { BlockElement } from "@/src/markdown/elements";
import type { RowProps } from "@/src/markdown/rows";
import type { TYPE } from "@/theme/typography";
import { InlineMarkdown } from "./inline-markdown";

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
	const isAside = element.containers.some(
		(around) => around.kind === "footnote" || (around.kind === "quote" && !around.alert),
	);
	const heading = element.kind === "heading" && {
		role: "heading" as const,
		"aria-level": element.level,
	};
	return (
		<InlineMarkdown
			source={row.content}
			document={document}
			marks={marks}
			isFromRight={isFromRight}
			selectable={selectable}
			variant={variantOf(element)}
			tone={isAside || (element.kind === "heading" && element.level > 3) ? "quiet" : "text"}
			style={heading && styles.heading}
			{...heading}
		/>
	);
}

const styles = StyleSheet.create({
	heading: { fontWeight: "700" },
});
