import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Menu } from "@/components/ui/menu";
import { useSender } from "@/hooks/use-sender";
import { useTick } from "@/hooks/use-tick";
import { useUndrawn } from "@/hooks/use-undrawn";
import { offerOf, type Subject } from "@/src/markdown/outputs/offers";
import type { Choice } from "@/src/markdown/outputs/output";

const ICONS = { copy: "copy", share: "share" } as const;

function identityOf(subject: Subject): unknown {
	if (subject.kind === "link") return subject.url;
	return subject.kind === "notebook" ? subject.block.id : subject.block.start;
}

/** The Copy and Share pair of a block. A long press on either opens its other choices. */
export function BlockControls({ subject }: { subject: Subject }): ReactNode {
	const send = useSender();
	const { isTicked, tick } = useTick(identityOf(subject));
	const [isMenuOpen, setMenuOpen] = useState(false);
	const { title, copy, share, more: allChoices } = offerOf(subject);
	const undrawn = useUndrawn();
	const more = allChoices.filter(({ draws }) => draws === undefined || !undrawn.includes(draws));

	async function choose(choice: Choice): Promise<void> {
		if ((await send(choice)) && choice.verb === "copy") tick();
	}

	const moreChoices = more.length > 0 && {
		onLongPress: () => setMenuOpen(true),
		accessibilityActions: more.map(({ label }) => ({ name: label, label })),
		onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
			const choice = more.find(({ label }) => label === nativeEvent.actionName);
			if (choice) void choose(choice);
		},
	};
	return (
		<View style={styles.pair}>
			<IconButton
				icon={isTicked ? "check" : ICONS.copy}
				tone={isTicked ? "success" : "quiet"}
				size="small"
				label={copy.label}
				testID={isTicked ? "copied" : undefined}
				onPress={() => choose(copy)}
				{...moreChoices}
			/>
			<IconButton
				icon={ICONS.share}
				tone="quiet"
				size="small"
				label={share.label}
				onPress={() => choose(share)}
				{...moreChoices}
			/>
			{isMenuOpen && (
				<Menu
					title={title}
					items={more.map((choice) => ({
						label: choice.label,
						icon: ICONS[choice.verb],
						onPress: () => choose(choice),
					}))}
					onClose={() => setMenuOpen(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ pair: { flexDirection: "row" } });
