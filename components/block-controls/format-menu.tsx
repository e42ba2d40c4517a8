import type { ReactNode } from "react";
import { Menu, type MenuItem } from "@/components/ui/menu";
import { showToast } from "@/components/ui/toast";
import { useSender } from "@/hooks/use-sender";
import { type Format, labelOf } from "@/src/actions/copy-and-share/format";

interface FormatMenuProps {
	formats: Format[];
	/** Sends the chosen format. Without it, the menu does, and confirms a copy with a toast. */
	onChoose?: (format: Format) => void;
	onClose: () => void;
	children?: ReactNode;
}

export function formatItems(formats: Format[], send: (format: Format) => void): MenuItem[] {
	return formats.map((format) => ({
		label: labelOf(format),
		icon: format.verb === "Copy" ? "copy" : "share",
		onPress: () => send(format),
	}));
}

export function FormatMenu({ formats, onChoose, onClose, children }: FormatMenuProps): ReactNode {
	const { send } = useSender(showToast);
	const noun = formats[0]?.what ?? "";
	return (
		<Menu
			title={noun.charAt(0).toUpperCase() + noun.slice(1)}
			items={formatItems(formats, onChoose ?? send)}
			onClose={onClose}
		>
			{children}
		</Menu>
	);
}
