import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createSignal } from "@/src/utils/signal";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { useHasOverlay } from "./overlay";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Clears the floating buttons and toolbars. */
const LIFT = 88;
const SHORTEST_MS = 3500;
const MS_A_CHARACTER = 60;

interface Toast {
	message: string;
	action?: { label: string; onPress: () => void };
	durationMs?: number;
}

const current = createSignal<Toast | null>(null);
const spokenToasts = new WeakSet<Toast>();
const announcement = createSignal({ message: "", serial: 0 });

/** Tells a screen reader, without showing anything. */
export function announce(message: string): void {
	AccessibilityInfo.announceForAccessibility(message);
	announcement.set({ message, serial: announcement.get().serial + 1 });
}

export function showToast(message: string, options?: Omit<Toast, "message">): void {
	current.set({ message, ...options });
}

/** While `held`, a message waits, neither shown nor spoken. */
export function ToastHost({ held = false }: { held?: boolean }): ReactNode {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	// Sheets and dialogs have their buttons where a toast would stand.
	const atTop = useHasOverlay();
	const toast = useSyncExternalStore(current.subscribe, current.get);
	const spoken = useSyncExternalStore(announcement.subscribe, announcement.get);
	useEffect(() => {
		if (!toast || held) return;
		if (!spokenToasts.has(toast)) AccessibilityInfo.announceForAccessibility(toast.message);
		spokenToasts.add(toast);
		const timer = setTimeout(
			() => current.set(null),
			toast.durationMs ?? Math.max(SHORTEST_MS, toast.message.length * MS_A_CHARACTER),
		);
		return () => clearTimeout(timer);
	}, [toast, held]);
	return (
		<KeyboardStickyView
			enabled={!atTop}
			pointerEvents="box-none"
			style={[styles.host, atTop ? { top: top + SPACE.sm } : { bottom: bottom + LIFT }]}
		>
			<View role="status" pointerEvents="box-none">
				{toast && !held && (
					<View pointerEvents={toast.action ? "auto" : "none"} style={styles.toast}>
						<Text variant="label" tone="onPrimary" style={styles.message}>
							{toast.message}
						</Text>
						{toast.action && (
							<Touchable
								onPress={() => {
									current.set(null);
									toast.action?.onPress();
								}}
							>
								<Text variant="strong" tone="onPrimary" style={styles.action}>
									{toast.action.label}
								</Text>
							</Touchable>
						)}
					</View>
				)}
			</View>
			{/* A browser announces only changes to a live region. */}
			{Platform.OS === "web" && (
				<View testID="announcement" aria-live="polite" style={styles.unseen}>
					<Text key={spoken.serial}>{spoken.message}</Text>
				</View>
			)}
		</KeyboardStickyView>
	);
}

const useStyles = themedStyles((colors) => ({
	host: { position: "absolute", left: SPACE.lg, right: SPACE.lg },
	toast: {
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.lg,
		maxWidth: "100%",
		minHeight: SIZE.control,
		paddingHorizontal: SPACE.xl,
		borderRadius: RADIUS.card,
		backgroundColor: colors.primary,
	},
	message: { flexShrink: 1, paddingVertical: SPACE.md },
	action: { textDecorationLine: "underline" },
	unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
}));
