import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { PALETTES, type Palette, type Scheme } from "./palette";

/** The root follows the system once, so that each piece of text need not. */
export const SchemeContext = createContext<Scheme>("light");

export function useTheme(): { scheme: Scheme; colors: Palette } {
	const scheme = use(SchemeContext);
	return { scheme, colors: PALETTES[scheme] };
}

/** Builds a style sheet once for each scheme and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	build: (colors: Palette) => Styles,
): () => Styles {
	const sheets: Record<Scheme, Styles> = {
		light: StyleSheet.create(build(PALETTES.light)),
		dark: StyleSheet.create(build(PALETTES.dark)),
	};
	return function useStyles(): Styles {
		return sheets[use(SchemeContext)];
	};
}
