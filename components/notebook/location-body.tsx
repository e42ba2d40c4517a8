import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { Block } from "@/src/types/block";
import { MAX_TITLE_LENGTH } from "@/src/types/entry";
import { WorldMap } from "./world-map";

interface LocationBodyProps {
	block: Block;
	onEdit: () => void;
	onType: (label: string) => void;
}

export function LocationBody({ block, onEdit, onType }: LocationBodyProps): ReactNode {
	const place = { lat: block.lat ?? 0, lng: block.lng ?? 0 };
	return (
		<View>
			<WorldMap place={place} />
			<TextField
				bare
				label="Place name"
				variant="strong"
				placeholder="Name this place"
				value={block.placeLabel ?? ""}
				maxLength={MAX_TITLE_LENGTH}
				returnKeyType="done"
				onFocus={onEdit}
				onChangeText={onType}
			/>
			<Text selectable variant="small" tone="quiet" style={styles.digits}>
				{`${place.lat.toFixed(6)}, ${place.lng.toFixed(6)}`}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
