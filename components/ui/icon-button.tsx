import type { ReactNode } from "react";
import { RADIUS, SIZE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName, type IconProps } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends TouchableProps, Pick<IconProps, "size" | "tone"> {
	icon: IconName;
	/** What a screen reader says. It begins with the verb. */
	label: string;
	/** A round card behind the icon. */
	filled?: boolean;
}

export function IconButton({
	icon,
	label,
	size,
	tone,
	filled,
	style,
	...props
}: IconButtonProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable aria-label={label} style={[styles.round, filled && styles.filled, style]} {...props}>
			<Icon name={icon} size={size} tone={tone} />
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	round: { alignItems: "center", borderRadius: RADIUS.pill },
	filled: { width: SIZE.control, height: SIZE.control, backgroundColor: colors.card },
}));
