import { Component, type ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { logError } from "@/src/logger";

interface RowBoundaryProps {
	source: string;
	controls: ReactNode;
	children: ReactNode;
}

/** Shows a row's source when drawing it fails, so that the other rows stay readable. */
export class RowBoundary extends Component<RowBoundaryProps, { hasFailed: boolean }> {
	override state = { hasFailed: false };

	static getDerivedStateFromError(): { hasFailed: boolean } {
		return { hasFailed: true };
	}

	override componentDidCatch(error: unknown): void {
		logError("Draw a row", error);
	}

	override render(): ReactNode {
		if (!this.state.hasFailed) return this.props.children;
		return (
			<>
				<Notice tone="warning" message="This part could not be drawn, so it is shown as written.">
					{this.props.controls}
				</Notice>
				<Text selectable variant="code">
					{this.props.source}
				</Text>
			</>
		);
	}
}
