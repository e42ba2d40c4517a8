import type { ReactNode } from "react";
import { View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { unreachable } from "@/components/ui/unreachable";
import { MarkdownRow } from "./markdown-row";
import type { RowProps } from "./row-props";

interface ListRowProps extends RowProps {
	isFirst: boolean;
	/** They wait while only the opening is parsed, when a Copy would pass off a part as the whole. */
	controls: "none" | "waiting" | "ready";
}

export function ListRow({ controls, ...props }: ListRowProps): ReactNode {
	const { row, document } = props;
	const isWaiting = controls === "waiting";
	const pair = controls !== "none" && row.startsBlock && (
		<View pointerEvents={isWaiting ? "none" : "auto"} {...unreachable(isWaiting)}>
			<BlockControls subject={{ kind: "reader", block: row.block, document }} />
		</View>
	);
	return <MarkdownRow controls={pair} {...props} />;
}
