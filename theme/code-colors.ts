import type { Scheme } from "./palette";

const light = {
	keyword: "#A3218E",
	string: "#146C2E",
	value: "#005CC2",
	name: "#6236C9",
	type: "#8A4F00",
	comment: "#5C5C66",
	removed: "#BC1F16",
};

const dark: typeof light = {
	keyword: "#FF8AD8",
	string: "#7EE08F",
	value: "#79BDFF",
	name: "#C7A8FF",
	type: "#FFB866",
	comment: "#A8A8B0",
	removed: "#FF7A70",
};

export const CODE_COLORS: Record<Scheme, typeof light> = { light, dark };

function inksOf(colors: typeof light): Record<string, string> & { other: string } {
	return {
		black: "currentColor",
		white: "currentColor",
		red: colors.removed,
		green: colors.string,
		blue: colors.value,
		orange: colors.type,
		purple: colors.name,
		gray: colors.comment,
		other: colors.keyword,
	};
}

/** What a formula's named colours are drawn in. */
export const FORMULA_INKS = { light: inksOf(light), dark: inksOf(dark) };
