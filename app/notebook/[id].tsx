import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotebookScreen } from "@/components/notebook/notebook-screen";

export default function NotebookRoute(): ReactNode {
	const params = useLocalSearchParams<{ id: string; new?: string }>();
	return <NotebookScreen key={params.id} entryId={params.id} isNew={params.new === "1"} />;
}
