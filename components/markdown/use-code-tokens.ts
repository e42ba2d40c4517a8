import { slowValueHook } from "@/hooks/use-slow-value";
import { CODE_COLORS } from "@/theme/code-colors";
import { useTheme } from "@/theme/use-theme";

export interface CodeToken {
	text: string;
	/** Left out for the plain colour. */
	color?: string;
}

const useRuns = slowValueHook(async (code: string, language: string) =>
	language ? (await import("@/src/markdown/highlight")).highlight(code, language) : null,
);

/** Pieces that always join to exactly `code`: one plain piece, until the colours are ready. */
export function useCodeTokens(code: string, language: string): CodeToken[] {
	const colors = CODE_COLORS[useTheme().scheme];
	const outcome = useRuns(code, language);
	const runs = outcome && "value" in outcome ? outcome.value : null;
	return (
		runs?.map(({ text, role }) => (role ? { text, color: colors[role] } : { text })) ?? [
			{ text: code },
		]
	);
}
