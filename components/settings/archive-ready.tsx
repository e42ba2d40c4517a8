import { type ReactNode, useLayoutEffect, useState } from "react";
import { View } from "react-native";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import type { Archive, Omission } from "@/src/actions/archive/export";
import { discardOnceRead, openShareSheet } from "@/src/actions/copy-and-share/send";
import { holdFile } from "@/src/actions/media/temporary-files";
import { scratch } from "@/src/device/scratch";
import { share } from "@/src/device/share";
import { reportFailure } from "@/src/utils/errors";
import { formatCount } from "@/src/utils/format";

const NOUNS: Record<string, string> = { image: "Picture", pdf: "PDF", voice: "Recording" };

function partOf({ file, isOriginal }: Omission): string {
	if (isOriginal) return "The original text";
	return file ? `Block ${file.position}: ${file.fileName ?? NOUNS[file.type]}` : "The whole entry";
}

function LeftOut({ leftOut }: Pick<Archive, "leftOut">): ReactNode {
	const titles = [...new Set(leftOut.map(({ title }) => title))];
	return titles.map((title) => {
		const parts = leftOut.filter((omission) => omission.title === title);
		return (
			<View key={title} accessible>
				<Text variant="label">{title ?? "Title unreadable"}</Text>
				<Text variant="small" tone="quiet">
					{title === null
						? formatCount(parts.length, "entry", "entries")
						: parts.map(partOf).join("\n")}
				</Text>
			</View>
		);
	});
}

interface ArchiveReadyProps {
	archive: Archive;
	onClose: () => void;
}

export function ArchiveReady({ archive, onClose }: ArchiveReadyProps): ReactNode {
	useLayoutEffect(() => scratch.spare(archive), [archive]);
	const [wasShared, setShared] = useState(false);
	const isWhole = archive.leftOut.length === 0;

	// No share sheet tells whether the file was saved, so the archive stays until the owner is done.
	function openSheet(): void {
		openShareSheet(share, archive).then(
			() => setShared(true),
			(error) => showToast(reportFailure(error, "The archive could not be shared. Try again.")),
		);
	}

	function close(): void {
		if (wasShared) discardOnceRead(holdFile(scratch, archive));
		else void scratch.discard(archive);
		onClose();
	}

	return (
		<Dialog
			title="Archive ready"
			message={
				isWhole
					? "It was read back and is complete. Now save it somewhere outside this app."
					: undefined
			}
			holdsWork
			confirm={{ label: "Save or share", onPress: openSheet }}
			cancelLabel={wasShared ? "Done" : "Discard"}
			onCancel={close}
		>
			{!isWhole && (
				<>
					<Notice tone="warning" message="These are damaged and were left out:" />
					<LeftOut leftOut={archive.leftOut} />
					<Text variant="hint" tone="quiet">
						The rest is complete. Keep your earlier archives too, since they may hold what is
						missing.
					</Text>
				</>
			)}
		</Dialog>
	);
}
