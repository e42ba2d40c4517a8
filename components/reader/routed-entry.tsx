import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Header } from "@/components/ui/header";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { goToLibrary } from "@/hooks/navigation";
import { useEntryQuery } from "@/hooks/use-library-query";
import { getEntry } from "@/src/actions/entries/entries";
import type { Entry } from "@/src/types/entry";
import { messageFor } from "@/src/utils/errors";

/** Reads the entry that the route names, and stands in while it is loading, gone or unreadable. */
export function RoutedEntry({ children }: { children: (entry: Entry) => ReactNode }): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { value: entry, error } = useEntryQuery(getEntry, id);
	if (entry) return <Screen key={entry.id}>{children(entry)}</Screen>;
	return (
		<Screen>
			<Header />
			{entry === undefined && !error ? (
				<Progress label="Opening" />
			) : (
				<CenteredMessage
					title={error ? "This entry could not be read" : "This entry is no longer in your library"}
					hint={error ? messageFor(error, "Go back and open it again.") : undefined}
				>
					<Button label="Go to the library" variant="secondary" onPress={goToLibrary} />
				</CenteredMessage>
			)}
		</Screen>
	);
}
