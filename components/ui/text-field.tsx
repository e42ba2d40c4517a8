import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { noteOwnerInput } from "@/src/device/app-state";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { themedStyles, useTheme } from "@/theme/use-theme";
import { Text } from "./text";

/** A phone puts `defaultValue` back whenever the colour or size of the text changes. */
interface TextFieldProps extends Omit<TextInputProps, "defaultValue"> {
	label: string;
	/** Only the input, with no visible label, fill or padding. */
	bare?: boolean;
	variant?: keyof typeof TYPE;
	error?: string | null;
	ref?: Ref<TextInput>;
}

/** The one text input. Autofill is off because browsers write what it holds to disk. */
export function TextField({
	label,
	bare,
	variant = "body",
	error,
	style,
	onChangeText,
	...props
}: TextFieldProps): ReactNode {
	const styles = useStyles();
	const { colors, scheme } = useTheme();
	// A line height pushes a single line off centre on iOS.
	const { lineHeight, ...face } = TYPE[variant];
	const input = (
		<TextInput
			aria-label={label}
			placeholderTextColor={colors.quiet}
			keyboardAppearance={scheme}
			textAlignVertical={props.multiline ? "top" : "center"}
			style={[
				face,
				props.multiline && { lineHeight },
				styles.input,
				bare ? styles.bare : styles.filled,
				style,
			]}
			{...props}
			onChangeText={(text) => {
				noteOwnerInput();
				onChangeText?.(text);
			}}
			autoComplete="off"
		/>
	);
	if (bare) return input;
	return (
		<View style={styles.field}>
			<Text aria-hidden variant="section" tone="quiet">
				{label}
			</Text>
			{input}
			{error ? (
				<Text role="alert" variant="small" tone="danger">
					{error}
				</Text>
			) : null}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	field: { gap: SPACE.sm },
	input: { color: colors.text, minHeight: SIZE.target, minWidth: 0 },
	// The caret shows the focus.
	bare: { padding: 0, outlineWidth: 0, outlineStyle: "solid" },
	filled: {
		minHeight: SIZE.control,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
		borderRadius: RADIUS.notice,
		backgroundColor: colors.wash,
		outlineColor: colors.text,
	},
}));

export function PassphraseField(props: TextFieldProps): ReactNode {
	return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}
