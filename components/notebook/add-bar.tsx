import { type ReactNode, useState, useSyncExternalStore } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Menu, type MenuItem } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { awaitsRetry, type BlockAdder } from "@/src/actions/notebook/adding";
import { SPACE } from "@/theme/sizes";
import { PermissionNotice } from "./permission-notice";
import { PinSheet } from "./pin-sheet";
import { RecordingBar } from "./recording-bar";

interface AddBarProps {
	adder: BlockAdder;
	isEditing: boolean;
	onEdit: (blockId: string | null) => void;
	/** Notices of the page's own. */
	children: ReactNode;
}

/** The foot of the page: the "+" button, or what is being added and how that went. */
export function AddBar({ adder, isEditing, onEdit, children }: AddBarProps): ReactNode {
	const adding = useSyncExternalStore(adder.state.subscribe, adder.state.get);
	const [choosing, setChoosing] = useState(false);
	const choices: MenuItem[] = [
		{ label: "Text", icon: "type", onPress: () => adder.text(onEdit) },
		{ label: "Image from gallery", icon: "image", onPress: () => adder.image("gallery") },
		{ label: "Image from camera", icon: "camera", onPress: () => adder.image("camera") },
		{ label: "PDF", icon: "file-text", onPress: adder.pdf },
		{ label: "Current location", icon: "navigation", onPress: adder.currentLocation },
		{ label: "Place a pin", icon: "map-pin", onPress: adder.askForPin },
		{ label: "Voice", icon: "mic", onPress: adder.voice },
	];
	function stopEditing(): void {
		Keyboard.dismiss();
		onEdit(null);
	}
	function choose(): void {
		stopEditing();
		setChoosing(true);
	}
	const isFree = adding.step !== "recording" && adding.step !== "working" && !awaitsRetry(adding);

	return (
		<View style={styles.bar}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
				{children}
				{adding.step === "refused" && (
					<PermissionNotice permission={adding.permission} onDismiss={adder.dismiss} />
				)}
				{adding.step === "failed" && (
					<Notice tone="danger" message={adding.message}>
						{adding.retry && <Button small label="Try again" onPress={adding.retry} />}
						<Button
							small
							variant="outline"
							label={adding.retry ? "Discard" : "Dismiss"}
							onPress={adder.dismiss}
						/>
					</Notice>
				)}
				{adding.step === "recording" && <RecordingBar recording={adding.recording} />}
				{adding.step === "working" && (
					<View style={styles.row}>
						<View style={styles.grow}>
							<Progress label={adding.label} share={adding.share} />
						</View>
						{adding.cancel && <Button variant="secondary" label="Cancel" onPress={adding.cancel} />}
					</View>
				)}
				{isFree && isEditing && (
					<View style={styles.row}>
						<IconButton filled icon="plus" label="Add block" onPress={choose} />
						<Button label="Done" onPress={stopEditing} style={styles.grow} />
					</View>
				)}
				{isFree && !isEditing && <Button label="Add block" icon="plus" onPress={choose} />}
			</ScrollView>
			{choosing && <Menu title="Add block" items={choices} onClose={() => setChoosing(false)} />}
			{adding.step === "placing" && (
				<PinSheet afterNoFix={adding.afterNoFix} onPlace={adder.pin} onClose={adder.dismiss} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { maxHeight: "60%" },
	column: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
	grow: { flex: 1 },
});
