import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { noteOwnerInput } from "@/src/device/app-state";
import { PALETTES } from "@/theme/palette";
import { SchemeContext } from "@/theme/use-theme";

/** Sees each touch on its way down, and never takes it. */
function noteTouch(): boolean {
	noteOwnerInput();
	return false;
}

/** What every screen needs, whether or not the library opens: theme, gestures and keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
	const scheme = useColorScheme() === "dark" ? "dark" : "light";
	// Loaded while the library opens, so that the first screen has its icons.
	useFonts(Feather.font);
	return (
		<SchemeContext value={scheme}>
			<GestureHandlerRootView
				onStartShouldSetResponderCapture={noteTouch}
				style={[styles.fill, { backgroundColor: PALETTES[scheme].page }]}
			>
				<KeyboardProvider>
					<StatusBar style="auto" />
					{children}
				</KeyboardProvider>
			</GestureHandlerRootView>
		</SchemeContext>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
