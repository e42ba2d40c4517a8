import {
	CodeGenerator,
	type ConfigPlugin,
	withAppDelegate,
	withMainActivity,
} from "expo/config-plugins";

/** The default session writes pages, and the names of the hosts that sent them, to disk. */
const FETCH_IN_MEMORY =
	"ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider { URLSessionConfiguration.ephemeral }";

/** Android rebuilds a closed activity with the share that first started it, which is saved already. */
const FORGET_OLD_SHARE = "if (savedInstanceState != null) intent.setType(null)";

/** The app switcher keeps no picture, and screenshots still work. Older systems have no such call. */
const HIDE_FROM_SWITCHER =
	"if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)";

/** Throws when Expo's template no longer has the anchor. */
function insertAbove(anchor: RegExp, lines: string[], file: { contents: string }): void {
	file.contents = CodeGenerator.mergeContents({
		src: file.contents,
		newSrc: lines.map((line) => `    ${line}`).join("\n"),
		anchor,
		offset: 0,
		tag: "launch-code",
		comment: "//",
	}).contents;
}

/** Adds what has to happen before JavaScript runs. */
const withLaunchCode: ConfigPlugin = (config) => {
	const withIos = withAppDelegate(config, (mod) => {
		insertAbove(/let delegate = ReactNativeDelegate\(\)/, [FETCH_IN_MEMORY], mod.modResults);
		return mod;
	});
	return withMainActivity(withIos, (mod) => {
		insertAbove(/super\.onCreate\(null\)/, [FORGET_OLD_SHARE, HIDE_FROM_SWITCHER], mod.modResults);
		return mod;
	});
};

export default withLaunchCode;
