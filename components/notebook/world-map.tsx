import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { Coordinates } from "@/src/utils/coordinates";
import { RADIUS } from "@/theme/sizes";
import { themedStyles, useTheme } from "@/theme/use-theme";
import { WORLD_DOTS } from "./world-dots";

/** With its point at the origin. */
const PIN = "M0 0C-4-6-9-11-9-17a9 9 0 0 1 18 0C9-11 4-6 0 0z";

/** The place at a point of the map, given as shares of its width and height. */
export function placeAt(across: number, down: number): Coordinates {
	const within = (share: number): number => Math.min(1, Math.max(0, share));
	return { lat: 90 - within(down) * 180, lng: within(across) * 360 - 180 };
}

/** A sketch of the world with a pin. It asks no map provider for anything. */
export function WorldMap({ place }: { place: Coordinates | null }): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<View aria-hidden style={styles.map}>
			<Svg width="100%" height="100%" viewBox="0 0 360 180">
				<Path d={WORLD_DOTS} stroke={colors.track} strokeWidth={3.4} strokeLinecap="round" />
				{place && (
					<G transform={`translate(${place.lng + 180} ${90 - place.lat})`}>
						<Circle r={7} fill={colors.danger} opacity={0.2} />
						<Path d={PIN} fill={colors.danger} stroke={colors.page} strokeWidth={1.2} />
						<Circle cy={-17} r={3.2} fill={colors.page} />
					</G>
				)}
			</Svg>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	map: {
		aspectRatio: 2,
		overflow: "hidden",
		borderRadius: RADIUS.media,
		backgroundColor: colors.page,
		pointerEvents: "none",
	},
}));
