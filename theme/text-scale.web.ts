/** React Native sizes are pixels in a browser, so its font size setting is applied by hand. */
export const TEXT_SCALE: number =
	Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
