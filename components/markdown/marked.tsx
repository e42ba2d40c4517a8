import type { ReactNode } from "react";
import { MarkedText } from "@/components/ui/marked-text";
import type { Mark } from "@/src/markdown/marks";

export function Marked({ text, marks }: { text: string; marks: Mark[] }): ReactNode {
	if (marks.length === 0) return text;
	return <MarkedText text={text} marks={marks} current={marks.findIndex((m) => m.isCurrent)} />;
}
