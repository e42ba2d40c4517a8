import { type ReactNode, useId, useLayoutEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { createSignal } from "@/src/utils/signal";
import { EXIT_MS, type Layer, OverlayLayer } from "./overlay-layer";
import { unreachable } from "./unreachable";

const layers = createSignal<Layer[]>([]);

function putLayer(layer: Layer): void {
	const shown = layers.get();
	const known = shown.some(({ id }) => id === layer.id);
	layers.set(known ? shown.map((old) => (old.id === layer.id ? layer : old)) : [...shown, layer]);
}

function closeLayer(id: string): void {
	layers.set(layers.get().map((layer) => (layer.id === id ? { ...layer, closing: true } : layer)));
	setTimeout(
		() => layers.set(layers.get().filter((layer) => layer.id !== id || !layer.closing)),
		EXIT_MS,
	);
}

/** Shows its children above the screen for as long as it is mounted. */
export function Overlay(props: Omit<Layer, "id" | "closing">): null {
	const id = useId();
	useLayoutEffect(() => putLayer({ ...props, id, closing: false }));
	useLayoutEffect(() => () => closeLayer(id), [id]);
	return null;
}

export function useHasOverlay(): boolean {
	return useSyncExternalStore(layers.subscribe, () => layers.get().some(({ closing }) => !closing));
}

/** Draws overlays in the app's own tree, where the lock covers them; a native modal would not be. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
	const shown = useSyncExternalStore(layers.subscribe, layers.get);
	const top = shown.findLast((layer) => !layer.closing);
	return (
		<View style={styles.fill}>
			<View style={styles.fill} collapsable={false} {...unreachable(top !== undefined)}>
				{children}
			</View>
			{shown.map((layer) => (
				<OverlayLayer key={layer.id} layer={layer} active={layer === top} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });
