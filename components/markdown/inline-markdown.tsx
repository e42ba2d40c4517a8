import { type ComponentProps, Fragment, type ReactNode, useState } from "react";
import { type StyleProp, Text, type TextStyle, View } from "react-native";
import {
	type ASTNode,
	AstRenderer,
	type RenderFunction,
	type RenderRules,
	tokensToAST,
} from "react-native-markdown-display";
import { InlineFormula } from "@/components/drawings/inline-formula";
import { Text as ThemedText } from "@/components/ui/text";
import { openLink } from "@/hooks/navigation";
import { canOpen, hostOf, isEmbeddedImage } from "@/src/markdown/addresses";
import type { MarkdownDocument } from "@/src/markdown/blocks";
import { hasRightToLeft } from "@/src/markdown/direction";
import { inlineTokens, tokenText } from "@/src/markdown/inline";
import { type Mark, marksByPart } from "@/src/markdown/marks";
import { RADIUS } from "@/theme/sizes";
import { MONOSPACE, TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";
import { EmbeddedImage } from "./embedded-image";
import { FootnoteMark } from "./footnote-mark";
import { InlineLink, Marked } from "./spans";
import { useColumnWidth } from "./use-widths";

/** Monospace letters look larger than others of their size. */
const CODE_SCALE = 0.88;
const SCRIPT_SCALE = 0.72;
/** A longer superscript or subscript is small print, which has to wrap. */
const LONGEST_SCRIPT = 16;

interface InlineMarkdownProps extends ComponentProps<typeof ThemedText> {
	source: string;
	document: MarkdownDocument;
	marks: Mark[];
	variant: keyof typeof TYPE;
	isFromRight: boolean;
	/** Told each formula's full width once it is drawn. */
	onFormulaWidth?: (width: number) => void;
}

// Nodes are keyed by their place, because the library's own keys change with every parse.
function styled(style: StyleProp<TextStyle>): RenderFunction {
	return (node, children) => (
		<Text key={node.index} style={style}>
			{children}
		</Text>
	);
}

function lengthOf({ content, children }: ASTNode): number {
	return children.reduce((sum, child) => sum + lengthOf(child), content.length);
}

/** One paragraph or cell, with its emphasis, code, links and formulas. */
export function InlineMarkdown({
	source,
	document,
	marks,
	variant,
	isFromRight,
	onFormulaWidth,
	style,
	...props
}: InlineMarkdownProps): ReactNode {
	const styles = useStyles();
	const [lineWidth, onLayout] = useColumnWidth();
	const [hasTallFormula, setHasTallFormula] = useState(false);
	const { fontSize } = TYPE[variant];
	const tokens = inlineTokens(source, document.definitions);
	const texts = tokens.map(tokenText);
	const tokenMarks = marksByPart(marks, texts, 0);
	const isMixed = isFromRight || texts.some(hasRightToLeft);

	const leftToRight = ({ index }: ASTNode, children: ReactNode): ReactNode => (
		<Fragment key={index}>
			{isMixed && "\u2066"}
			{children}
			{isMixed && "\u2069"}
		</Fragment>
	);
	const text = ({ index, tokenIndex }: ASTNode): ReactNode => (
		<Marked key={index} text={texts[tokenIndex] ?? ""} marks={tokenMarks[tokenIndex] ?? []} />
	);
	const link = (node: ASTNode, address: string, children: ReactNode): ReactNode =>
		canOpen(address) ? (
			<InlineLink key={node.index} style={styles.underlined} onPress={() => openLink(address)}>
				{children}
			</InlineLink>
		) : (
			<Fragment key={node.index}>{children}</Fragment>
		);
	const formula = (node: ASTNode): ReactNode => {
		const own = tokenMarks[node.tokenIndex] ?? [];
		const marked = own.some((mark) => mark.isCurrent) ? styles.markedCurrent : styles.marked;
		return leftToRight(
			node,
			<Text style={[styles.fromLeft, own.length > 0 && marked]}>
				<InlineFormula
					tex={node.content}
					fontSize={fontSize}
					lineWidth={lineWidth}
					onSize={(width, isTall) => {
						if (isTall) setHasTallFormula(true);
						onFormulaWidth?.(width);
					}}
				/>
			</Text>,
		);
	};
	// Nested text cannot leave the baseline on a phone, but a view can.
	const script =
		(drop: number): RenderFunction =>
		(node, children) => {
			const small = { fontSize: fontSize * SCRIPT_SCALE };
			if (lengthOf(node) > LONGEST_SCRIPT)
				return (
					<Text key={node.index} style={small}>
						{children}
					</Text>
				);
			return (
				<View key={node.index} style={{ transform: [{ translateY: drop * fontSize }] }}>
					<ThemedText tone={props.tone} style={[small, styles.tall]}>
						{children}
					</ThemedText>
				</View>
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
		u: styled(styles.underlined),
		mark: styled(styles.marked),
		sub: script(0.3),
		sup: script(-0.3),
		code_inline: (node) =>
			leftToRight(
				node,
				<Text style={[styles.code, { fontSize: fontSize * CODE_SCALE }]}>{text(node)}</Text>,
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
	const isTall =
		hasTallFormula || tokens.some((token) => isEmbeddedImage(String(token.attrGet("src"))));
	return (
		<ThemedText
			variant={variant}
			style={[isFromRight && styles.fromRight, isTall && styles.tall, style]}
			onLayout={tokens.some(({ type }) => type.endsWith("formula")) ? onLayout : undefined}
			{...props}
		>
			{/* Android takes the direction from the first character alone. */}
			{isMixed && (isFromRight ? "\u200f" : "\u200e")}
			{tree.map((node) => renderer.renderNode(node, []))}
		</ThemedText>
	);
}

const useStyles = themedStyles((colors) => ({
	strong: { fontWeight: "700" },
	emphasis: { fontStyle: "italic" },
	struck: { textDecorationLine: "line-through" },
	underlined: { textDecorationLine: "underline" },
	fromLeft: { writingDirection: "ltr" },
	fromRight: { writingDirection: "rtl", textAlign: "right" },
	// A phone holds every line to a set height, whatever stands in it.
	tall: { lineHeight: undefined },
	marked: { backgroundColor: colors.mark },
	markedCurrent: { backgroundColor: colors.markCurrent },
	code: {
		fontFamily: MONOSPACE,
		borderRadius: RADIUS.inline,
		backgroundColor: colors.wash,
	},
}));
