import { messageFor, OwnerError } from "@/src/utils/errors";

test("only messages written for the owner are shown", () => {
	expect(messageFor(new OwnerError("Not enough storage"), "Failed")).toBe("Not enough storage");
	expect(messageFor(new Error("ENOENT /private/diary.pdf"), "Failed")).toBe("Failed");
});
