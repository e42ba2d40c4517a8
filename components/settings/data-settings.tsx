import { type ReactNode, useState } from "react";
import { ActionRow, RowGroup, ValueRow } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useLibraryQuery } from "@/hooks/use-library-query";
import { type ImportSummary, importArchive } from "@/src/actions/archive/import";
import { storageUsed } from "@/src/actions/library/erase";
import { storage } from "@/src/device/storage";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { formatBytes, formatCount } from "@/src/utils/format";
import { DeleteAllData } from "./delete-all-data";
import { ExportArchive } from "./export-archive";
import { ImportArchive } from "./import-archive";

function describe({ added, copies, repaired }: ImportSummary): string {
	const parts = [
		added + copies > 0 && `Imported ${formatCount(added + copies, "entry", "entries")}`,
		copies > 0 && `${copies} differed, so both versions are kept`,
		repaired > 0 && `Restored ${formatCount(repaired, "damaged file")}`,
	];
	return parts.filter(Boolean).join(". ") || "Nothing new in this archive";
}

export function DataSettings(): ReactNode {
	const library = useLibrary();
	const [flow, setFlow] = useState<"export" | "delete" | null>(null);
	const close = (): void => setFlow(null);

	async function addArchive(file: PlainFile, passphrase: string, job: Job): Promise<void> {
		showToast(describe(await importArchive(library, storage, file, passphrase, job)));
	}

	return (
		<RowGroup label="Your data">
			<StorageUsed />
			<ActionRow
				icon="upload"
				label="Export library"
				hint="One file, sealed by a passphrase"
				onPress={() => setFlow("export")}
			/>
			<ImportArchive
				consequence="is added to your library. Nothing is removed."
				onImport={addArchive}
			>
				{(choose) => <ActionRow icon="download" label="Import archive" onPress={choose} />}
			</ImportArchive>
			<ActionRow icon="trash-2" label="Delete all data" danger onPress={() => setFlow("delete")} />
			{flow === "export" && <ExportArchive onClose={close} />}
			{flow === "delete" && <DeleteAllData onClose={close} />}
		</RowGroup>
	);
}

function StorageUsed(): ReactNode {
	const { value, error } = useLibraryQuery(storageUsed);
	const unknown = error ? "Unknown" : "…";
	return (
		<ValueRow label="Storage used" hint="Encrypted on this device">
			<Text variant="label" tone="quiet">
				{value ? formatBytes(value.total) : unknown}
			</Text>
		</ValueRow>
	);
}
