// MathJax searches these two as it loads, and React Native's `navigator` has neither.
if (globalThis.navigator?.product === "ReactNative") {
	Object.assign(navigator, { appVersion: "", userAgent: "" });
}
