import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { ListenBar } from "@/components/listen/listen-bar";
import { useListening } from "@/components/listen/use-listening";
import { MarkdownList } from "@/components/markdown/markdown-list";
import { Header } from "@/components/ui/header";
import { useOpeningQuery } from "@/hooks/navigation";
import { titleInBody } from "@/src/markdown/title";
import type { Entry } from "@/src/types/entry";
import { Masthead } from "./masthead";
import { ReaderToolbar } from "./reader-toolbar";
import { RoutedEntry } from "./routed-entry";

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

function Reader({ entry }: { entry: Entry }): ReactNode {
	const [query, setQuery] = useState(useOpeningQuery(entry.id));
	const [isScrolled, setScrolled] = useState(false);
	const listening = useListening(entry.bodyMd);
	const repeat = titleInBody(entry.title, entry.bodyMd);
	const endFind = (): void => setQuery("");
	return (
		<>
			<Header title={isScrolled || repeat === "opening" ? entry.title : undefined} />
			<MarkdownList
				markdown={entry.bodyMd}
				header={<Masthead entry={entry} showsTitle={repeat === null} query={query} />}
				hasControls
				find={{ query, onClose: endFind }}
				spoken={listening.spoken}
				onScroll={(offset) => setScrolled(offset > TITLE_DEPTH)}
			/>
			{listening.open ? (
				<ListenBar listening={listening} />
			) : (
				<ReaderToolbar
					entry={entry}
					onListen={() => {
						endFind();
						listening.start();
					}}
				/>
			)}
		</>
	);
}
