import { Redirect } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { ListenBar } from "@/components/listen/listen-bar";
import { useListening } from "@/components/listen/use-listening";
import { FindBar } from "@/components/markdown/find-bar";
import { useReading } from "@/components/markdown/use-reading";
import { Header } from "@/components/ui/header";
import { EXIT_MS } from "@/components/ui/overlay-layer";
import { useOpenedResult } from "@/hooks/navigation";
import { characterAt } from "@/src/markdown/places";
import { titleInBody } from "@/src/markdown/title";
import type { Entry } from "@/src/types/entry";
import { formatDate } from "@/src/utils/format";
import { Masthead } from "./masthead";
import { ReaderMenu } from "./reader-menu";
import { ReaderText } from "./reader-text";
import { ReaderToolbar } from "./reader-toolbar";
import { RoutedEntry } from "./routed-entry";
import { createScroller, useReveal } from "./scroller";
import { useFind } from "./use-find";
import { useReadingPlace } from "./use-reading-place";

/** By here the title has scrolled away. */
const TITLE_DEPTH = 96;

export function ReaderScreen(): ReactNode {
	return (
		<RoutedEntry>
			{(entry) =>
				entry.kind === "notebook" ? (
					<Redirect href={`/notebook/${entry.id}`} />
				) : (
					<Reader entry={entry} />
				)
			}
		</RoutedEntry>
	);
}

function captionOf({ sourceUrl, sourceLabel, createdAt }: Entry): string {
	return [sourceUrl ? null : sourceLabel, formatDate(createdAt)].filter(Boolean).join(" · ");
}

function Reader({ entry }: { entry: Entry }): ReactNode {
	const { reading, isWhole, isOpening } = useReading(entry.bodyMd);
	const [scroller] = useState(createScroller);
	const findField = useRef<TextInput>(null);
	const [isScrolled, setScrolled] = useState(false);
	const result = useOpenedResult(entry.id);
	const find = useFind(reading, isWhole, result);
	const listening = useListening(entry.bodyMd);
	const { spoken } = listening;
	useReveal(scroller, reading, spoken ?? find.current);
	const keepPlace = useReadingPlace({
		entryId: entry.id,
		returnTo: result || !isWhole ? null : entry.readingPlace,
		rows: reading.rows,
		scroller,
	});
	const repeat = titleInBody(entry.title, entry.bodyMd);

	function openFind(): void {
		listening.close();
		find.open(scroller.top()?.row ?? 0);
		// Nothing under the menu can take the focus until that has closed.
		setTimeout(() => findField.current?.focus(), EXIT_MS);
	}

	function listen(): void {
		const top = scroller.top();
		find.close();
		listening.start(top ? characterAt(reading, top) : undefined);
	}

	return (
		<>
			<Header title={isScrolled || repeat === "opening" ? entry.title : undefined}>
				<ReaderMenu entry={entry} reading={reading} scroller={scroller} onFind={openFind} />
			</Header>
			{find.isOpen && (
				<FindBar
					field={{ value: find.typed, ref: findField, onChangeText: find.type }}
					count={find.count}
					index={find.index}
					onPrevious={() => find.step(-1)}
					onNext={() => find.step(1)}
					onClose={find.close}
				/>
			)}
			<ReaderText
				reading={reading}
				whole={isOpening ? entry.bodyMd : undefined}
				caption={captionOf(entry)}
				header={<Masthead entry={entry} showsTitle={repeat === null} query={find.query} />}
				scroller={scroller}
				marksOf={(row) => (spoken?.row === row ? [spoken] : find.marksOf(row))}
				onScroll={(offset) => {
					setScrolled(offset > TITLE_DEPTH);
					keepPlace();
				}}
			/>
			{listening.open ? (
				<ListenBar listening={listening} />
			) : (
				<ReaderToolbar entry={entry} onListen={listen} />
			)}
		</>
	);
}
