import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { SpeedStepper } from "@/components/listen/speed-stepper";
import { Notice } from "@/components/ui/notice";
import { ActionRow, RadioRow, RowGroup, ValueRow } from "@/components/ui/rows";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useLock } from "@/contexts/lock";
import { listVoices, NO_VOICE } from "@/src/actions/listen/voices";
import { speech } from "@/src/device/speech";
import type { Voice } from "@/src/device/speech/contract";
import { useSaveSettings } from "./use-save-settings";

const AUTOMATIC = "Automatic";

export function ListeningSettings(): ReactNode {
	const { ttsRate, ttsVoiceId } = useLock().settings;
	const save = useSaveSettings();
	// Ahead of the saved one, so that a second quick tap counts.
	const [rate, setRate] = useState(ttsRate);
	const [voices, setVoices] = useState<Voice[] | null>(null);
	const [choosing, setChoosing] = useState(false);
	useEffect(() => {
		listVoices(speech).then(setVoices, () => setVoices([]));
	}, []);
	const chosen = voices?.find(({ id }) => id === ttsVoiceId);

	function changeRate(wanted: number): void {
		setRate(wanted);
		save({ ttsRate: wanted });
	}

	function choose(id: string | null): void {
		save({ ttsVoiceId: id });
		setChoosing(false);
	}

	return (
		<RowGroup label="Read aloud">
			<ValueRow label="Default speed">
				<SpeedStepper rate={rate} onChange={changeRate} />
			</ValueRow>
			{voices?.length === 0 ? (
				<Notice message={NO_VOICE} icon="volume-x" />
			) : (
				<ActionRow
					icon="volume-2"
					label="Voice"
					hint={voices ? (chosen?.name ?? AUTOMATIC) : "Looking for voices…"}
					onPress={() => setChoosing(true)}
				/>
			)}
			{choosing && voices && (
				<Sheet title="Voice" onClose={() => setChoosing(false)}>
					<Text variant="small" tone="quiet">
						Voices that are marked as using the network are left out, since they send the text away.
					</Text>
					<View role="radiogroup" aria-label="Voice">
						<RadioRow label={AUTOMATIC} on={!chosen} onPress={() => choose(null)} />
						{voices.map(({ id, name, language }) => (
							<RadioRow
								key={id}
								label={name}
								hint={language}
								on={id === chosen?.id}
								onPress={() => choose(id)}
							/>
						))}
					</View>
				</Sheet>
			)}
		</RowGroup>
	);
}
