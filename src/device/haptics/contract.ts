export interface Haptics {
	tap(): void;
	longPress(): void;
	success(): void;
}
