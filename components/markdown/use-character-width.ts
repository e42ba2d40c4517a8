import { useWindowDimensions } from "react-native";
import { TYPE } from "@/theme/typography";

/** Of the font size. It is what monospace fonts take, and a little more than others average. */
const CHARACTER_WIDTH = 0.6;

export function useCharacterWidth(variant: keyof typeof TYPE): number {
	return TYPE[variant].fontSize * CHARACTER_WIDTH * useWindowDimensions().fontScale;
}
