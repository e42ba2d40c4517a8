import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

interface ScreenProps {
	children: ReactNode;
	/** Drawn edge to edge behind the content. */
	backdrop?: ReactNode;
}

/** A page whose content stays clear of the system bars and stops widening on a tablet. */
export function Screen({ children, backdrop }: ScreenProps): ReactNode {
	const styles = useStyles();
	const { top, bottom, left, right } = useSafeAreaInsets();
	return (
		<View style={styles.page}>
			{backdrop}
			<View
				role="main"
				style={[
					styles.content,
					{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
				]}
			>
				{children}
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	page: { flex: 1, backgroundColor: colors.page },
	content: { flex: 1, width: "100%", maxWidth: SIZE.contentWidth, alignSelf: "center" },
}));
