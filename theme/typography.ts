import { Platform, type TextStyle } from "react-native";
import { TEXT_SCALE } from "./text-scale";

interface Face {
	fontSize: number;
	lineHeight: number;
	fontWeight: TextStyle["fontWeight"];
}

function face(size: number, lineHeight: number, fontWeight: Face["fontWeight"]): Face {
	return { fontSize: size * TEXT_SCALE, lineHeight: lineHeight * TEXT_SCALE, fontWeight };
}

export const MONOSPACE: string = Platform.select({
	ios: "Menlo",
	web: "ui-monospace, Menlo, Consolas, monospace",
	default: "monospace",
});

export const TYPE = {
	heading: { ...face(28, 34, "800"), letterSpacing: -0.4 },
	title: { ...face(24, 30, "700"), letterSpacing: -0.3 },
	subtitle: face(19, 25, "600"),
	header: face(18, 24, "600"),
	body: face(17, 26, "400"),
	button: face(17, 22, "500"),
	strong: face(16, 22, "600"),
	label: face(16, 22, "500"),
	hint: face(15, 21, "400"),
	small: face(14, 20, "400"),
	chip: face(13, 18, "500"),
	section: { ...face(13, 18, "600"), letterSpacing: 0.5, textTransform: "uppercase" },
	caption: face(12, 16, "400"),
	code: { ...face(14, 21, "400"), fontFamily: MONOSPACE },
} as const satisfies Record<string, TextStyle>;
