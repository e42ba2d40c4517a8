import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SPACE } from "@/theme/sizes";
import { AboutSettings } from "./about-settings";
import { DataSettings } from "./data-settings";
import { ListeningSettings } from "./listening-settings";
import { LockSettings } from "./lock-settings";

export function SettingsScreen(): ReactNode {
	return (
		<Screen>
			<Header title="Settings" />
			<ScrollView contentContainerStyle={styles.groups}>
				<LockSettings />
				<ListeningSettings />
				<DataSettings />
				<AboutSettings />
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ groups: { gap: SPACE.xxl, padding: SPACE.xl } });
