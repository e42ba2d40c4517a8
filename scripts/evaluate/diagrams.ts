import { drawDiagram } from "@/src/markdown/diagram/draw";
import { textsOf } from "@/src/markdown/drawing/drawing";
import { answerCases } from "./cases";

const PHONE = { dark: false, page: "white", width: 340 };

export function evaluate(path: string): Promise<Record<string, unknown>> {
	return answerCases<{ id: string; source: string }>(path, async ({ source }) => ({
		texts: textsOf((await drawDiagram(source, PHONE)).root),
	}));
}
