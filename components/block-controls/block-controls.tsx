import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { useUndrawn } from "@/components/drawings/undrawn";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useSender } from "@/hooks/use-sender";
import { type Formats, labelOf } from "@/src/actions/copy-and-share/format";
import { FormatMenu } from "./format-menu";

/** The Copy and Share pair of a block. A third button, or a long press, lists all its formats. */
export function BlockControls({
	formats: [copy, share, ...rest],
	labelled,
	compact = labelled,
}: {
	formats: Formats;
	/** Copy says in words what it copies. */
	labelled?: boolean;
	/** Leaves out the button for the other formats, where only the pair has room. */
	compact?: boolean;
}): ReactNode {
	const { send, isCopied } = useSender();
	const [isMenuOpen, setMenuOpen] = useState(false);
	const undrawn = useUndrawn();
	const others = rest.filter(({ draws }) => draws === undefined || !undrawn.includes(draws));

	const opensMenu = others.length > 0 && {
		onLongPress: () => setMenuOpen(true),
		accessibilityActions: others.map(labelOf).map((label) => ({ name: label, label })),
		onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
			const format = others.find((other) => labelOf(other) === nativeEvent.actionName);
			if (format) void send(format);
		},
	};
	return (
		<View style={styles.pair}>
			{opensMenu && !compact && (
				<IconButton
					icon="more-horizontal"
					tone="quiet"
					size="small"
					label={`Choose a format for ${copy.what}`}
					onPress={() => setMenuOpen(true)}
				/>
			)}
			{labelled ? (
				<Button
					small
					variant="secondary"
					icon={isCopied ? "check" : "copy"}
					label={labelOf(copy)}
					onPress={() => send(copy)}
				/>
			) : (
				<IconButton
					icon={isCopied ? "check" : "copy"}
					tone={isCopied ? "success" : "quiet"}
					size="small"
					label={labelOf(copy)}
					testID={isCopied ? "copied" : undefined}
					onPress={() => send(copy)}
					{...opensMenu}
				/>
			)}
			<IconButton
				icon="share"
				tone="quiet"
				size="small"
				label={labelOf(share)}
				onPress={() => send(share)}
				{...opensMenu}
			/>
			{isMenuOpen && (
				<FormatMenu
					formats={[copy, share, ...others]}
					onChoose={send}
					onClose={() => setMenuOpen(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ pair: { flexDirection: "row" } });
