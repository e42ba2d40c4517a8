import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "@/components/ui/touchable";

const touch = (timestamp, pageX = 100) => ({ nativeEvent: { pageX, pageY: 300, timestamp } });

test.each([
	["a double tap", touch(9200), 0],
	["a double tap that a busy screen reports late", { ...touch(9200), timeStamp: 12_000 }, 0],
	["a later tap", touch(9500), 1],
	["a quick tap elsewhere", touch(9200, 160), 1],
	["TalkBack's click, which has no place", { nativeEvent: {}, timeStamp: 9200 }, 1],
	["a simulated touch with an earlier time", touch(0), 1],
])("a control that has come under the finger and gets %s", (_, second, presses) => {
	const onPress = jest.fn();
	render(<Touchable aria-label="Paste" onPress={jest.fn()} />);
	// A key first, so that the last case's tap is forgotten.
	for (const event of [{}, touch(9000)]) fireEvent.press(screen.getByRole("button"), event);
	screen.rerender(<Touchable aria-label="Save" onPress={onPress} />);
	fireEvent.press(screen.getByRole("button"), second);
	expect(onPress).toHaveBeenCalledTimes(presses);
});
