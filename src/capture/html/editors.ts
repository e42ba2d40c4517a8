import { hasClass, type Tag } from "./tree";

/** Chat apps and notebooks show code in a CodeMirror editor. */
export function isEditor(tag: Tag): boolean {
	return hasClass(tag, /(?:^|\s)(?:cm-editor|CodeMirror)(?:\s|$)/);
}

/** Beside this, an editor holds a gutter and sample text for measuring. */
export function isEditorText(tag: Tag): boolean {
	return hasClass(tag, /(?:^|\s)(?:cm-content|CodeMirror-code)(?:\s|$)/);
}
