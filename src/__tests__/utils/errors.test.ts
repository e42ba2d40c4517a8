import { OwnerError, reportFailure } from "@/src/utils/errors";

test("only messages written for the owner are shown", () => {
	expect(reportFailure(new OwnerError("Not enough storage"), "Failed")).toBe("Not enough storage");
	expect(reportFailure(new Error("ENOENT /private/diary.pdf"), "Failed")).toBe("Failed");
});
