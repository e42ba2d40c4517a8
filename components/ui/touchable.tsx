import type { ReactNode } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { haptics } from "@/src/device/haptics";
import { SIZE } from "@/theme/sizes";
import { useSingleTap } from "./use-single-tap";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Touchable({
	style,
	disabled,
	onPress,
	onLongPress,
	...props
}: TouchableProps): ReactNode {
	const press = useSingleTap(onPress, props["aria-label"]);
	return (
		<Pressable
			role="button"
			disabled={disabled}
			onPress={press}
			onLongPress={
				onLongPress &&
				((event) => {
					haptics.longPress();
					onLongPress(event);
				})
			}
			style={({ pressed }) => [
				styles.target,
				style,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: SIZE.target, minHeight: SIZE.target, justifyContent: "center" },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
});
