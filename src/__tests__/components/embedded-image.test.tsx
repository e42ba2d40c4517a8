import { act, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { EmbeddedImage } from "@/components/markdown/embedded-image";

const COLUMN = 360;

const styleOf = (type) => StyleSheet.flatten(screen.UNSAFE_getAllByType(type)[0].props.style);

/** As a phone lays it out: the ratio acts on the picture's own width, whatever its `maxWidth`. */
function box() {
	const width = Math.min(COLUMN, styleOf(View).maxWidth ?? COLUMN);
	return { width, height: width / styleOf(Image).aspectRatio };
}

test.each([
	[2000, 100, { width: 360, height: 18 }],
	[40, 20, { width: 40, height: 20 }],
])("on Android, a picture of %d by %d has its box after one load", (width, height, expected) => {
	render(<EmbeddedImage address="data:image/png;base64,AAAA" label="Chart" />);
	const room = { ...box(), width: Math.min(box().width, styleOf(Image).maxWidth ?? COLUMN) };
	const shrink = Math.min(1, room.width / width, room.height / height);
	const source = { width: Math.round(width * shrink), height: Math.round(height * shrink) };
	act(() => screen.UNSAFE_getByType(Image).props.onLoad({ source }));
	expect(box()).toEqual(expected);
});
