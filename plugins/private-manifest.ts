import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const TRANSPORT = "com.google.android.datatransport.runtime";
const SCHEDULING = `${TRANSPORT}.scheduling.jobscheduling`;

/** Through these ML Kit reports its use to Google. It has no switch for that. */
const REPORTING = {
	services: [
		`${TRANSPORT}.backends.TransportBackendDiscovery`,
		`${SCHEDULING}.JobInfoSchedulerService`,
	],
	receivers: [`${SCHEDULING}.AlarmManagerSchedulerBroadcastReceiver`],
};

/** The image picker opens the camera on Android 9 and older only with this. */
const OLD_CAMERA_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

interface Named {
	$: { "android:name": string };
}

function removing<Part extends Named>(parts: Part[] = [], names: string[]): (Part | Named)[] {
	return [
		...parts.filter((part) => !names.includes(part.$["android:name"])),
		...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
	];
}

/** Takes out of Android's merged manifest what libraries add and the app has no use for. */
const withPrivateManifest: ConfigPlugin = (config) =>
	withAndroidManifest(config, (mod) => {
		const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.service = removing(application.service, REPORTING.services);
		application.receiver = removing(application.receiver, REPORTING.receivers);
		for (const { $ } of manifest["uses-permission"] ?? []) {
			if ($["android:name"] !== OLD_CAMERA_PERMISSION) continue;
			Object.assign($, { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" });
		}
		return mod;
	});

export default withPrivateManifest;
