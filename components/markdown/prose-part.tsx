import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import type { Leaf } from "@/src/markdown/elements";
import type { TYPE } from "@/theme/typography";
import { InlineMarkdown } from "./inline-markdown";
import type { RowProps } from "./row-props";

export function variantOf(leaf: Leaf): keyof typeof TYPE {
	if (leaf.kind === "heading") return (["title", "subtitle"] as const)[leaf.level - 1] ?? "body";
	return leaf.containers[0]?.kind === "footnote" ? "hint" : "body";
}

export function ProsePart({
	row,
	document,
	marks,
	isFromRight,
}: RowProps & { isFromRight: boolean }): ReactNode {
	const { leaf } = row;
	const isAside = leaf.containers.some(({ kind }) => kind === "quote" || kind === "footnote");
	const heading = leaf.kind === "heading" && { role: "heading" as const, "aria-level": leaf.level };
	return (
		<Text
			selectable
			variant={variantOf(leaf)}
			tone={isAside || (leaf.kind === "heading" && leaf.level > 3) ? "quiet" : "text"}
			style={[heading && styles.heading, isFromRight && styles.fromRight]}
			{...heading}
		>
			<InlineMarkdown
				source={row.content}
				document={document}
				marks={marks}
				variant={variantOf(leaf)}
			/>
		</Text>
	);
}

const styles = StyleSheet.create({
	heading: { fontWeight: "700" },
	fromRight: { writingDirection: "rtl", textAlign: "right" },
});
