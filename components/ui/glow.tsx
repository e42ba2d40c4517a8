import { type ReactNode, useId } from "react";
import { Image, StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { GLOW } from "@/theme/palette";

type Band = [offset: number, color: string, opacity: number];

const VIVID: Band[] = [
	[0.2, GLOW.orange, 0.9],
	[0.48, GLOW.pink, 0.8],
	[0.56, GLOW.lilac, 0.55],
	[0.66, GLOW.sky, 0.4],
	[1, GLOW.blue, 0],
];
const SOFT: Band[] = [
	[0.2, GLOW.pink, 0.3],
	[0.55, GLOW.lilac, 0.12],
	[1, GLOW.sky, 0],
];

/** The backdrop that rises from the foot of a screen: vivid and still, or a slow pink pulse. */
export function Glow({ vivid }: { vivid?: boolean }): ReactNode {
	const id = useId().replace(/\W/g, "");
	const still = useReducedMotion() || vivid;
	return (
		<View aria-hidden style={styles.backdrop}>
			<Animated.View style={[StyleSheet.absoluteFill, !still && motion.pulse]}>
				<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
					<Defs>
						<RadialGradient
							id={id}
							gradientUnits="userSpaceOnUse"
							cx={0}
							cy={0}
							r={1}
							gradientTransform="translate(50 118) scale(130 56)"
						>
							{(vivid ? VIVID : SOFT).map(([offset, color, opacity]) => (
								<Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
							))}
						</RadialGradient>
					</Defs>
					<Rect width={100} height={100} fill={`url(#${id})`} />
				</Svg>
			</Animated.View>
			{vivid && (
				<Image
					source={require("@/assets/speckle.png")}
					resizeMode="repeat"
					style={styles.speckle}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	backdrop: { position: "absolute", inset: 0, pointerEvents: "none" },
	speckle: { width: "100%", height: "100%", opacity: 0.25 },
});

const motion = css.create({
	pulse: {
		animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
		animationDuration: "6s",
		animationDirection: "alternate",
		animationIterationCount: "infinite",
		animationTimingFunction: "ease-in-out",
	},
});
