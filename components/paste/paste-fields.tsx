import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { PasteForm } from "@/hooks/use-paste-form";
import { PASTE_SOURCES } from "@/src/actions/paste";
import type { Draft } from "@/src/capture/paste/read-paste";
import { MAX_TITLE_LENGTH } from "@/src/types/entry";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

interface PasteFieldsProps {
	form: PasteForm;
	draft: Draft;
}

/** What stands above the previewed text. */
export function PasteFields({ form, draft }: PasteFieldsProps): ReactNode {
	const styles = useStyles();
	const { title, source, keepsAsPasted } = form.choices;
	return (
		<View style={styles.fields}>
			<TextField
				label="Title"
				value={title ?? form.shown.title}
				placeholder={form.shown.title}
				maxLength={MAX_TITLE_LENGTH}
				returnKeyType="done"
				onChangeText={(typed) => form.choose({ title: typed })}
			/>
			<View role="radiogroup" aria-label="Source" style={styles.sources}>
				<Text aria-hidden variant="section" tone="quiet" style={styles.sourceLabel}>
					Source
				</Text>
				{PASTE_SOURCES.map((label) => (
					<Chip
						key={label}
						label={label}
						selected={label === source}
						onPress={() => form.choose({ source: label })}
					/>
				))}
			</View>
			{draft.isTruncated && <Notice tone="warning" message="Text truncated at 2 MB" />}
			{draft.asPasted && (
				<Notice
					icon={keepsAsPasted ? "clipboard" : "check-circle"}
					message={keepsAsPasted ? "Shown exactly as it was pasted." : "Formatting was cleaned up."}
				>
					<Button
						small
						variant="outline"
						label={keepsAsPasted ? "Clean up" : "Keep as pasted"}
						onPress={() => form.choose({ keepsAsPasted: !keepsAsPasted })}
					/>
				</Notice>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	fields: {
		gap: SPACE.md,
		marginBottom: SPACE.lg,
		paddingVertical: SPACE.lg,
		borderBottomWidth: 1,
		borderBottomColor: colors.rule,
	},
	sources: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
	sourceLabel: { flexGrow: 1 },
}));
