export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { inline: 4, media: 12, notice: 16, card: 26, pill: 999 } as const;

export const SIZE = {
	/** The least that a thumb can hit. */
	target: 44,
	control: 48,
	disc: 80,
	dialogWidth: 360,
	contentWidth: 720,
} as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24, hero: 36 } as const;

/** How close in time and place two taps are when they are one double tap. */
export const DOUBLE_TAP = { ms: 400, distance: 24 } as const;
