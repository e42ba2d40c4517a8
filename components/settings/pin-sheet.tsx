import { type ReactNode, useState } from "react";
import { PinPad } from "@/components/lock/pin-pad";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { announce, showToast } from "@/components/ui/toast";
import { useLock } from "@/contexts/lock";
import { MAX_PIN_DIGITS, MIN_PIN_DIGITS } from "@/src/actions/lock/lock";
import { OwnerError } from "@/src/utils/errors";

interface PinSheetProps {
	title: string;
	hint: string;
	onSubmit: (pin: string) => Promise<void>;
	onClose: () => void;
}

export function PinSheet({ title, hint, onSubmit, onClose }: PinSheetProps): ReactNode {
	return (
		<Sheet title={title} onClose={onClose}>
			<Text variant="hint" tone="quiet" centered>
				{hint}
			</Text>
			<PinPad submitLabel="Continue" onSubmit={onSubmit} />
		</Sheet>
	);
}

const HINTS = {
	current: "Enter your current PIN",
	choose: `Choose ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits. A forgotten PIN cannot be reset.`,
	repeat: "Enter the new PIN again",
};

/** Asks for the current PIN if there is one, then for the new one twice. */
export function NewPinSheet({ onClose }: { onClose: () => void }): ReactNode {
	const { guard, settings } = useLock();
	const [changing] = useState(settings.lockEnabled);
	const [current, setCurrent] = useState<string | null>(null);
	const [chosen, setChosen] = useState<string | null>(null);
	const newPinStep = chosen === null ? "choose" : "repeat";
	const step = changing && current === null ? "current" : newPinStep;

	async function submit(pin: string): Promise<void> {
		if (step === "current") {
			await guard.checkPin(pin);
			setCurrent(pin);
			announce(HINTS.choose);
		} else if (step === "choose") {
			setChosen(pin);
			announce(HINTS.repeat);
		} else if (pin === chosen) {
			await guard.setPin(pin, current);
			showToast(changing ? "PIN changed" : "App lock is on");
			onClose();
		} else {
			setChosen(null);
			throw new OwnerError("The two PINs differ. Choose one again.");
		}
	}

	return (
		<PinSheet
			title={changing ? "Change PIN" : "Set a PIN"}
			hint={HINTS[step]}
			onSubmit={submit}
			onClose={onClose}
		/>
	);
}
