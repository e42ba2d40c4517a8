import type { ReactNode } from "react";
import { Header } from "@/components/ui/header";
import type { NotebookEditor } from "@/src/actions/notebook-editor";
import type { Entry } from "@/src/types/entry";

interface NotebookHeaderProps {
	/** Null until something is put in a new notebook. */
	entry: Entry | null;
	editor: NotebookEditor;
	hasBlocks: boolean;
}

export function NotebookHeader(_: NotebookHeaderProps): ReactNode {
	return <Header />;
}
