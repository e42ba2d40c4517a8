import { nodeStorage } from "@/src/device/storage/node";
import { temporaryFolder } from "../support/folders";
import { freshPhoneStorage } from "../support/phone";
import { STORAGE_CONTRACT } from "../support/storage-contract";

describe.each([
	["Node", () => nodeStorage(temporaryFolder())],
	["the phone", freshPhoneStorage],
])("on %s", (_, emptyStorage) => {
	test.each(Object.entries(STORAGE_CONTRACT))("%s", async (_, { run, expected }) => {
		expect(await run(emptyStorage())).toEqual(expected);
	});
});
