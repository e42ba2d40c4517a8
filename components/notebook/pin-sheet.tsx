import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, Platform, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { Coordinates } from "@/src/utils/coordinates";
import { AXES, type Axis, parseDegrees, splitPair } from "@/src/utils/coordinates";
import { placeAt, WorldMap } from "./world-map";

const LABELS: Record<Axis, string> = { lat: "Latitude", lng: "Longitude" };
/** The numeric keypad of iOS has no minus sign. */
const KEYPAD = Platform.select({ ios: "numbers-and-punctuation", android: "numeric" } as const);

interface PinSheetProps {
	afterNoFix: boolean;
	onPlace: (place: Coordinates) => void;
	onClose: () => void;
}

export function PinSheet({ afterNoFix, onPlace, onClose }: PinSheetProps): ReactNode {
	const [typed, setTyped] = useState({ lat: "", lng: "" });
	const [tried, setTried] = useState(false);
	const [mapWidth, setMapWidth] = useState(1);
	const parsed = { lat: parseDegrees(typed.lat, "lat"), lng: parseDegrees(typed.lng, "lng") };
	const { lat, lng } = parsed;
	const place = lat === null || lng === null ? null : { lat, lng };

	function point({ nativeEvent }: GestureResponderEvent): void {
		const at = placeAt(nativeEvent.locationX / mapWidth, (nativeEvent.locationY * 2) / mapWidth);
		setTyped({ lat: at.lat.toFixed(1), lng: at.lng.toFixed(1) });
	}

	function type(axis: Axis, text: string): void {
		const isPasted = Math.abs(text.length - typed[axis].length) > 1;
		setTyped((isPasted && splitPair(text)) || { ...typed, [axis]: text });
	}

	function submit(): void {
		setTried(true);
		if (!place) return;
		onClose();
		onPlace(place);
	}

	return (
		<Sheet title="Place a pin" onClose={onClose}>
			{afterNoFix && <Notice message="Your position could not be found." />}
			<View
				testID="pin-map"
				onLayout={({ nativeEvent }) => setMapWidth(nativeEvent.layout.width)}
				onStartShouldSetResponder={() => true}
				onResponderGrant={point}
				onResponderMove={point}
			>
				<WorldMap place={place} />
			</View>
			<Text variant="small" tone="quiet">
				Tap the map, or type or paste exact coordinates.
			</Text>
			{(["lat", "lng"] as const).map((axis) => (
				<TextField
					key={axis}
					label={LABELS[axis]}
					value={typed[axis]}
					keyboardType={KEYPAD}
					autoCorrect={false}
					error={
						tried && parsed[axis] === null
							? `Enter a number from -${AXES[axis].limit} to ${AXES[axis].limit}`
							: null
					}
					onChangeText={(text) => type(axis, text)}
					onSubmitEditing={submit}
				/>
			))}
			<Button label="Add pin" onPress={submit} />
		</Sheet>
	);
}
