import { type ReactNode, Suspense, use, useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import { Header } from "@/components/ui/header";
import { Progress } from "@/components/ui/progress";
import { ActionRow } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/theme/sizes";

const FONT_PACKAGE = /^@expo-google-fonts\/|^@mathjax\/.*-font$|vector-icons$/;

interface Package {
	name: string;
	version: string;
	licence: string;
	/** Indexes into `paragraphs`. */
	notice: number[];
}

/** As scripts/list-licences.mjs writes it at each install. */
interface Licences {
	packages: Package[];
	paragraphs: string[];
}

const loadLicences = (): Promise<Licences> => import("@/assets/licences.json");

export function LicencesScreen(): ReactNode {
	const [licences] = useState(loadLicences);
	return (
		<Screen>
			<Header title="Licences" />
			<Suspense fallback={<Progress label="Opening" />}>
				<PackageList licences={licences} />
			</Suspense>
		</Screen>
	);
}

function PackageList({ licences }: { licences: Promise<Licences> }): ReactNode {
	const { packages, paragraphs } = use(licences);
	const [shown, setShown] = useState<Package | null>(null);
	const sections = [
		{ title: "Fonts", data: packages.filter(({ name }) => FONT_PACKAGE.test(name)) },
		{ title: "Libraries", data: packages.filter(({ name }) => !FONT_PACKAGE.test(name)) },
	];
	return (
		<>
			<SectionList
				sections={sections}
				keyExtractor={({ name }) => name}
				stickySectionHeadersEnabled={false}
				contentContainerStyle={styles.list}
				renderSectionHeader={({ section }) => (
					<Text role="heading" variant="section" tone="quiet" style={styles.heading}>
						{section.title}
					</Text>
				)}
				renderItem={({ item }) => (
					<ActionRow
						icon={FONT_PACKAGE.test(item.name) ? "type" : "package"}
						label={item.name}
						hint={`${item.version} · ${item.licence}`}
						onPress={() => setShown(item)}
					/>
				)}
			/>
			{shown && (
				<Sheet title={shown.name} onClose={() => setShown(null)}>
					<Text selectable variant="small">
						{shown.notice.map((at) => paragraphs[at]).join("\n\n") || `Licence: ${shown.licence}`}
					</Text>
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACE.sm, padding: SPACE.xl, paddingTop: SPACE.sm },
	heading: { marginTop: SPACE.lg },
});
