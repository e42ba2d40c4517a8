import {
	type ReactElement,
	type ReactNode,
	useEffect,
	useRef,
	useState,
	useSyncExternalStore,
} from "react";
import { FlatList, StyleSheet } from "react-native";
import { EntryMenu } from "@/components/entry-menu/entry-menu";
import type { LibraryRow } from "@/src/actions/entries/listing";
import { appPresence } from "@/src/device/app-state";
import type { EntrySummary } from "@/src/types/entry";
import { formatWhen } from "@/src/utils/format";
import { SIZE, SPACE } from "@/theme/sizes";
import { EntryCard } from "./entry-card";
import { CloseMatchesHeading } from "./no-rows";

interface EntryListProps {
	rows: LibraryRow[];
	query: string;
	header: ReactElement | null;
	/** The list goes back to its top whenever this rises. */
	additions: number;
	onEndReached: () => void;
}

const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

export function EntryList({
	rows,
	query,
	header,
	additions,
	onEndReached,
}: EntryListProps): ReactNode {
	const [chosen, setChosen] = useState<EntrySummary | null>(null);
	const today = useSyncExternalStore(appPresence.watch, startOfToday, startOfToday);
	const list = useRef<FlatList<LibraryRow>>(null);
	useEffect(() => {
		if (additions > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
	}, [additions]);
	return (
		<>
			{/* Not a recycling list, whose rows a screen reader meets out of order. */}
			<FlatList
				ref={list}
				testID="entry-list"
				data={rows}
				keyExtractor={({ entry }) => entry.id}
				renderItem={({ item, index }) => (
					<>
						{item.isClose && !rows[index - 1]?.isClose && (
							<CloseMatchesHeading query={query} isAlone={index === 0} />
						)}
						<EntryCard
							row={item}
							query={query}
							when={formatWhen(item.entry.updatedAt, new Date(today))}
							onMenu={setChosen}
						/>
					</>
				)}
				ListHeaderComponent={header}
				onEndReached={onEndReached}
				onEndReachedThreshold={2}
				initialNumToRender={8}
				windowSize={7}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			/>
			<EntryMenu entry={chosen} onClose={() => setChosen(null)} />
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingTop: SPACE.lg, paddingBottom: SIZE.control + 2 * SPACE.xl },
});
