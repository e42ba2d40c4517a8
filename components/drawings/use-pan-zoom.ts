import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
	type AnimatedStyle,
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

interface Size {
	width: number;
	height: number;
}

/** The zoom, and how far the content's centre is from the frame's. */
interface Camera {
	zoom: number;
	x: number;
	y: number;
}

interface PanZoom {
	gesture: ComposedGesture;
	style: AnimatedStyle<ViewStyle>;
	zoomBy(factor: number): void;
}

/** Pans and zooms content that is centred in a frame. It starts whole and never leaves the frame. */
export function usePanZoom(content: Size, frame: Size, maxZoom: number): PanZoom {
	const whole = Math.min(frame.width / content.width, frame.height / content.height, maxZoom / 2);
	const camera = useSharedValue<Camera>({ zoom: whole, x: 0, y: 0 });

	function bounded({ zoom, x, y }: Camera): Camera {
		"worklet";
		const spareX = Math.max(0, content.width * zoom - frame.width) / 2;
		const spareY = Math.max(0, content.height * zoom - frame.height) / 2;
		return { zoom, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
	}

	/** The camera after zooming by `factor`, with what is under the given point staying there. */
	function zoomed(factor: number, pointX: number, pointY: number): Camera {
		"worklet";
		const now = camera.get();
		const zoom = clamp(now.zoom * factor, whole, maxZoom);
		const [fromX, fromY] = [pointX - frame.width / 2, pointY - frame.height / 2];
		const change = zoom / now.zoom;
		return bounded({
			zoom,
			x: fromX + (now.x - fromX) * change,
			y: fromY + (now.y - fromY) * change,
		});
	}

	function glideTo(goal: Camera): void {
		"worklet";
		camera.set(withTiming({ ...goal }));
	}

	const pan = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			"worklet";
			const { zoom, x, y } = camera.get();
			camera.set(bounded({ zoom, x: x + changeX, y: y + changeY }));
		});
	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
		"worklet";
		camera.set(zoomed(scaleChange, focalX, focalY));
	});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onEnd(({ x, y }) => {
			"worklet";
			const isWhole = camera.get().zoom < whole * 1.05;
			glideTo(zoomed(isWhole ? Math.max(2, maxZoom / 3 / whole) : 0, x, y));
		});

	const style = useAnimatedStyle(() => {
		const { zoom, x, y } = camera.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
	});
	return {
		gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
		style,
		zoomBy: (factor: number): void => glideTo(zoomed(factor, frame.width / 2, frame.height / 2)),
	};
}
