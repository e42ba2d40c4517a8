export type Permission = "camera" | "microphone" | "location";

/** The owner declined a permission. That is an answer, not an error. */
export interface Refusal {
	refused: Permission;
}
