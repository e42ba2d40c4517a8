import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { SIZE, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";

/** Of the font size. It is what monospace fonts take, and a little more than others average. */
const CHARACTER_WIDTH = 0.6;

export function useCharacterWidth(variant: keyof typeof TYPE): number {
	return TYPE[variant].fontSize * CHARACTER_WIDTH * useWindowDimensions().fontScale;
}

/** The width of the view that is given the handler. Until it is laid out, that of a full line. */
export function useColumnWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
	const full = Math.min(useWindowDimensions().width, SIZE.contentWidth) - 2 * SPACE.lg;
	const [width, setWidth] = useState(0);
	return [width || full, ({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))];
}
