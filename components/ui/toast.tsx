import { type ReactNode, useLayoutEffect, useSyncExternalStore } from "react";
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
	/** When its action stops working. Unlike a duration, this also passes behind the lock. */
	expiresAt?: number;
}

const toasts = createSignal<Toast[]>([]);
const spokenToasts = new WeakSet<Toast>();
const announcement = createSignal({ message: "", serial: 0 });

/** Tells a screen reader, without showing anything. */
export function announce(message: string): void {
	AccessibilityInfo.announceForAccessibility(message);
	announcement.set({ message, serial: announcement.get().serial + 1 });
}

/** Replaces the last message, but leaves another toast's action within reach. */
export function showToast(message: string, options?: Omit<Toast, "message">): void {
	const label = options?.action?.label;
	const kept = toasts
		.get()
		.filter((old) => old.action && old.action.label !== label && old.message !== message);
	toasts.set([{ message, ...options }, ...kept]);
}

export function dismissToast(message: string): void {
	toasts.set(toasts.get().filter((toast) => toast.message !== message));
}

function ToastView({ toast }: { toast: Toast }): ReactNode {
	const styles = useStyles();
	const { message, action } = toast;
	useLayoutEffect(() => {
		const { message, durationMs, expiresAt } = toast;
		const readingMs = durationMs ?? Math.max(SHORTEST_MS, message.length * MS_A_CHARACTER);
		const leftMs = expiresAt === undefined ? readingMs : expiresAt - Date.now();
		if (leftMs <= 0) return dismissToast(message);
		if (!spokenToasts.has(toast)) AccessibilityInfo.announceForAccessibility(message);
		spokenToasts.add(toast);
		const timer = setTimeout(() => dismissToast(message), leftMs);
		return () => clearTimeout(timer);
	}, [toast]);
	return (
		<View pointerEvents={action ? "auto" : "none"} style={styles.toast}>
			<Text variant="label" tone="onPrimary" style={styles.message}>
				{message}
			</Text>
			{action && (
				<Touchable
					onPress={() => {
						dismissToast(message);
						action.onPress();
					}}
				>
					<Text variant="strong" tone="onPrimary" style={styles.action}>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

/** While `held`, a message waits, neither shown nor spoken. */
export function ToastHost({ held = false }: { held?: boolean }): ReactNode {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	// Sheets and dialogs have their buttons where a toast would stand.
	const atTop = useHasOverlay();
	const shown = useSyncExternalStore(toasts.subscribe, toasts.get);
	const spoken = useSyncExternalStore(announcement.subscribe, announcement.get);
	return (
		<KeyboardStickyView
			enabled={!atTop}
			pointerEvents="box-none"
			style={[styles.host, atTop ? { top: top + SPACE.sm } : { bottom: bottom + LIFT }]}
		>
			<View role="status" pointerEvents="box-none" style={styles.stack}>
				{!held && shown.map((toast) => <ToastView key={toast.message} toast={toast} />)}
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
	stack: { gap: SPACE.sm },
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
