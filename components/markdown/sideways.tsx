import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useEffect, useId, useRef, useState, useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Row } from "@/src/markdown/rows";
import { onceEach } from "@/src/utils/once-each";
import { createSignal } from "@/src/utils/signal";
import { SPACE } from "@/theme/sizes";
import { useTheme } from "@/theme/use-theme";

const positionOf = onceEach(() => createSignal({ x: 0, movedBy: "" }));

interface SidewaysProps {
	/** Makes it scroll together with the other rows of the same table or listing. */
	row?: Row;
	/** The content starts at the right, and distances count from there. */
	isFromRight?: boolean;
	/** A point to bring into view. */
	reveal?: number;
	children: ReactNode;
}

export function Sideways({ row, isFromRight, reveal, children }: SidewaysProps): ReactNode {
	const id = useId();
	const scroller = useRef<ScrollView>(null);
	const [width, setWidth] = useState(0);
	const [contentWidth, setContentWidth] = useState(0);
	const { colors } = useTheme();
	const [alone] = useState({});
	const position = positionOf(row?.element ?? alone);
	const goesOn = (): boolean => width > 0 && contentWidth - width - position.get().x > SPACE.lg;
	const hasMore = useSyncExternalStore(position.subscribe, goesOn, goesOn);
	const hasMoved = (): boolean => position.get().x > SPACE.lg;
	const hasPassed = useSyncExternalStore(position.subscribe, hasMoved, hasMoved);
	const origin = isFromRight ? Math.max(0, contentWidth - width) : 0;
	const sign = isFromRight ? -1 : 1;

	useEffect(() => {
		if (width === 0) return;
		const catchUp = (): void =>
			scroller.current?.scrollTo({ x: origin + sign * position.get().x, animated: false });
		if (reveal !== undefined) {
			position.set({ x: reveal < width * 0.75 ? 0 : reveal - width / 2, movedBy: "" });
		}
		catchUp();
		return position.subscribe(() => position.get().movedBy !== id && catchUp());
	}, [position, id, reveal, width, origin, sign]);

	// Only the row under the finger reports, or the others' late echoes would pull it back.
	const takeLead = (): void => position.set({ ...position.get(), movedBy: id });
	const shade = (side: "left" | "right"): ReactNode => (
		<LinearGradient
			testID={`more-at-${side}`}
			colors={[`${colors.rule.slice(0, 7)}00`, colors.rule]}
			start={[0, 0]}
			end={[1, 0]}
			style={[styles.shade, styles[side]]}
		/>
	);
	return (
		<View>
			<ScrollView
				ref={scroller}
				horizontal
				testID="sideways"
				tabIndex={0}
				showsHorizontalScrollIndicator={row?.endsElement ?? true}
				scrollsChildToFocus={false}
				scrollEventThrottle={16}
				contentContainerStyle={styles.content}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				onContentSizeChange={setContentWidth}
				onTouchStart={takeLead}
				onPointerEnter={takeLead}
				onFocus={takeLead}
				onScroll={({ nativeEvent }) => {
					// The browser reports once more after a row has left the page, at offset 0.
					if (!scroller.current || position.get().movedBy !== id) return;
					position.set({ x: sign * (nativeEvent.contentOffset.x - origin), movedBy: id });
				}}
			>
				{children}
			</ScrollView>
			{(isFromRight ? hasMore : hasPassed) && shade("left")}
			{(isFromRight ? hasPassed : hasMore) && shade("right")}
		</View>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
	// Says that there is more, where the edge falls between two columns or cuts 1995 to 995.
	shade: {
		position: "absolute",
		top: 0,
		bottom: 0,
		width: SPACE.lg,
		pointerEvents: "none",
	},
	right: { right: 0 },
	left: { left: 0, transform: [{ scaleX: -1 }] },
});
