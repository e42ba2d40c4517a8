import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ActionRow } from "@/components/ui/rows";
import { Sheet } from "@/components/ui/sheet";
import { useLibraryQuery } from "@/hooks/use-library-query";
import { usePagedRows } from "@/hooks/use-paged-rows";
import { countEntries } from "@/src/actions/entries/entries";
import { formatDate } from "@/src/utils/format";

interface NotebookChooserProps {
	/** Given null for a new notebook. */
	onChoose: (notebookId: string | null) => void;
	onClose: () => void;
}

export function NotebookChooser({ onChoose, onClose }: NotebookChooserProps): ReactNode {
	const { rows, failed, loadMore } = usePagedRows({ query: "", chip: "notebooks", tag: null });
	const total = useLibraryQuery(countEntries).value?.notebooks ?? 0;

	function choose(id: string | null): void {
		onClose();
		onChoose(id);
	}

	return (
		<Sheet title="Add to notebook" onClose={onClose}>
			<ActionRow icon="plus" label="New notebook" onPress={() => choose(null)} />
			{rows.map(({ entry }) => (
				<ActionRow
					key={entry.id}
					icon="book"
					label={entry.title}
					hint={formatDate(entry.updatedAt)}
					onPress={() => choose(entry.id)}
				/>
			))}
			{failed && <Notice tone="danger" message="The notebooks could not be listed. Try again." />}
			{rows.length > 0 && rows.length < total && (
				<Button variant="plain" label="Show more" onPress={loadMore} />
			)}
		</Sheet>
	);
}
