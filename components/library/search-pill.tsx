import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

interface SearchPillProps {
	value: string;
	onChange: (text: string) => void;
}

export function SearchPill({ value, onChange }: SearchPillProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.pill}>
			<Icon name="search" size="small" tone="quiet" />
			<TextField
				bare
				role="searchbox"
				label="Search"
				placeholder="Search"
				value={value}
				onChangeText={onChange}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				style={styles.input}
			/>
			{value !== "" && (
				<IconButton icon="x" label="Clear search" tone="quiet" onPress={() => onChange("")} />
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		paddingLeft: SPACE.lg,
		paddingRight: SPACE.xs,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.card,
	},
	input: { flex: 1, minHeight: SIZE.control },
}));
