import { Fragment, type ReactNode } from "react";
import { type StyleProp, Text, type TextStyle } from "react-native";
import {
	type ASTNode,
	AstRenderer,
	type RenderFunction,
	type RenderRules,
	tokensToAST,
} from "react-native-markdown-display";
import { Formula } from "@/components/drawings/formula";
import { openLink } from "@/hooks/open-link";
import { canOpen, hostOf, isEmbeddedImage } from "@/src/markdown/addresses";
import type { MarkdownDocument } from "@/src/markdown/blocks";
import { inlineTokens, tokenText } from "@/src/markdown/inline";
import { type Mark, marksByPart } from "@/src/markdown/marks";
import { RADIUS } from "@/theme/sizes";
import { MONOSPACE, TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";
import { EmbeddedImage } from "./embedded-image";
import { FootnoteMark } from "./footnote-mark";
import { Marked } from "./marked";

/** Monospace letters look larger than others of their size. */
const CODE_SCALE = 0.88;

interface InlineMarkdownProps {
	source: string;
	document: MarkdownDocument;
	marks: Mark[];
	/** The type of the `Text` around it. */
	variant: keyof typeof TYPE;
}

// Nodes are keyed by their place, because the library's own keys change with every parse.
function styled(style: StyleProp<TextStyle>): RenderFunction {
	return (node, children) => (
		<Text key={node.index} style={style}>
			{children}
		</Text>
	);
}

/** The emphasis, code, links and formulas of one paragraph or cell. It goes inside a `Text`. */
export function InlineMarkdown({
	source,
	document,
	marks,
	variant,
}: InlineMarkdownProps): ReactNode {
	const styles = useStyles();
	const tokens = inlineTokens(source, document.definitions);
	const texts = tokens.map(tokenText);
	const tokenMarks = marksByPart(marks, texts, 0);

	const text = ({ index, tokenIndex }: ASTNode): ReactNode => (
		<Marked key={index} text={texts[tokenIndex] ?? ""} marks={tokenMarks[tokenIndex] ?? []} />
	);
	const link = (node: ASTNode, address: string, children: ReactNode): ReactNode =>
		canOpen(address) ? (
			<Text key={node.index} role="link" style={styles.link} onPress={() => openLink(address)}>
				{children}
			</Text>
		) : (
			<Fragment key={node.index}>{children}</Fragment>
		);
	const formula = ({ index, tokenIndex, content }: ASTNode): ReactNode => {
		const own = tokenMarks[tokenIndex] ?? [];
		const marked = own.some((mark) => mark.isCurrent) ? styles.markedCurrent : styles.marked;
		return (
			<Text key={index} style={own.length > 0 && marked}>
				<Formula tex={content} fontSize={TYPE[variant].fontSize} />
			</Text>
		);
	};
	const rules: RenderRules = {
		text,
		text_special: text,
		softbreak: text,
		hardbreak: text,
		strong: styled(styles.strong),
		em: styled(styles.emphasis),
		s: styled(styles.struck),
		u: styled(styles.link),
		mark: styled(styles.marked),
		sub: styled(null),
		sup: styled(null),
		code_inline: (node) => (
			<Text
				key={node.index}
				style={[styles.code, { fontSize: TYPE[variant].fontSize * CODE_SCALE }]}
			>
				{text(node)}
			</Text>
		),
		formula,
		display_formula: formula,
		link: (node, children) => link(node, node.attributes.href, children),
		image: (node, _, parents) => {
			const address: string = node.attributes.src;
			const label = texts[node.tokenIndex] ?? "";
			if (isEmbeddedImage(address)) {
				return <EmbeddedImage key={node.index} address={address} label={label} isInline />;
			}
			const caption = label ? text(node) : (hostOf(address) ?? "Image");
			return link(node, parents.some(({ type }) => type === "link") ? "" : address, caption);
		},
		footnote_ref: ({ index, tokenIndex }) => (
			<FootnoteMark
				key={index}
				label={String(tokens[tokenIndex]?.meta?.label)}
				document={document}
			/>
		),
	};
	const renderer = new AstRenderer(rules, {});
	// An image's own tokens are its label, which is drawn as plain text.
	const tree = tokensToAST(tokens.map((token) => ({ ...token, children: null })));
	return tree.map((node) => renderer.renderNode(node, []));
}

const useStyles = themedStyles((colors) => ({
	strong: { fontWeight: "700" },
	emphasis: { fontStyle: "italic" },
	struck: { textDecorationLine: "line-through" },
	link: { color: colors.link, textDecorationLine: "underline" },
	marked: { backgroundColor: colors.mark },
	markedCurrent: { backgroundColor: colors.markCurrent },
	code: {
		fontFamily: MONOSPACE,
		borderRadius: RADIUS.inline,
		backgroundColor: colors.wash,
	},
}));
