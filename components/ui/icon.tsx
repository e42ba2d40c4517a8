import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";
import type { Palette } from "@/theme/palette";
import { ICON_SIZE } from "@/theme/sizes";
import { useTheme } from "@/theme/use-theme";

export type IconName = keyof typeof Feather.glyphMap;

export interface IconProps {
	name: IconName;
	size?: keyof typeof ICON_SIZE;
	tone?: keyof Palette;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = "medium", tone = "text" }: IconProps): ReactNode {
	const { colors } = useTheme();
	return <Feather aria-hidden name={name} size={ICON_SIZE[size]} color={colors[tone]} />;
}
