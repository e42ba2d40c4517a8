const light = {
	page: "#FFFFFF",
	card: "#F2F2F7",
	text: "#000000",
	quiet: "#5C5C66",
	primary: "#18181B",
	onPrimary: "#FFFFFF",
	border: "#C6C6C8",
	rule: "#7D7D7D33",
	wash: "#78788018",
	track: "#78788052",
	link: "#005CC2",
	success: "#146C2E",
	warning: "#8A4F00",
	danger: "#BC1F16",
	onDanger: "#FFFFFF",
	switchOn: "#34C759",
	switchThumb: "#FFFFFF",
	mark: "#FFEB99",
	markCurrent: "#FFC266",
	scrim: "#00000080",
	shadow: "#0000000D",
};

export type Palette = typeof light;

const dark: Palette = {
	page: "#000000",
	card: "#1C1C1E",
	text: "#FFFFFF",
	quiet: "#A8A8B0",
	primary: "#E4E4E7",
	onPrimary: "#18181B",
	border: "#38383A",
	rule: "#7D7D7D47",
	wash: "#78788033",
	track: "#78788066",
	link: "#5AADFF",
	success: "#30D158",
	warning: "#FF9F0A",
	danger: "#FF7A70",
	onDanger: "#18181B",
	switchOn: "#30D158",
	switchThumb: "#FFFFFF",
	mark: "#5C4A00",
	markCurrent: "#9A4E00",
	scrim: "#000000CC",
	shadow: "#00000000",
};

export type Scheme = "light" | "dark";

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const GLOW = {
	orange: "#FF9E37",
	pink: "#FF5B91",
	lilac: "#FF95FF",
	sky: "#69B7FF",
	blue: "#0017C2",
} as const;
