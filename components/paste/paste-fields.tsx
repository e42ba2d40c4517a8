import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { PASTE_SOURCES } from "@/src/actions/capture/paste";
import type { Draft } from "@/src/capture/paste/read-paste";
import { MAX_TITLE_LENGTH } from "@/src/types/entry";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import type { PasteForm } from "./use-paste-form";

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
			<View style={styles.row}>
				<Text aria-hidden variant="section" tone="quiet">
					Source
				</Text>
				<View role="radiogroup" aria-label="Source" style={styles.group}>
					{PASTE_SOURCES.map((label) => (
						<Chip
							key={label}
							label={(label === "AI chat" && draft.assistant) || label}
							selected={label === source}
							onPress={() => form.choose({ source: label })}
						/>
					))}
				</View>
			</View>
			{draft.asPasted && (
				<View style={styles.row}>
					<View role="status" style={[styles.group, styles.summary]}>
						<Icon name={keepsAsPasted ? "clipboard" : "check-circle"} size="small" tone="quiet" />
						<Text variant="small" tone="quiet" style={styles.status}>
							{keepsAsPasted ? "Exactly as pasted" : draft.summary}
						</Text>
					</View>
					<Chip
						label={keepsAsPasted ? "Clean up" : "Keep as pasted"}
						onPress={() => form.choose({ keepsAsPasted: !keepsAsPasted })}
					/>
				</View>
			)}
			{draft.isTruncated && <Notice tone="warning" message="Text truncated at 2 MB" />}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	fields: {
		gap: SPACE.sm,
		marginBottom: SPACE.lg,
		paddingTop: SPACE.lg,
		paddingBottom: SPACE.sm,
		borderBottomWidth: 1,
		borderBottomColor: colors.rule,
	},
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: SPACE.sm,
	},
	group: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, maxWidth: "100%" },
	summary: { flexGrow: 1, flexBasis: "45%" },
	status: { flexShrink: 1 },
}));
