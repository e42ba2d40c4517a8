import type { ComponentProps, ReactNode } from "react";
import { TextField } from "@/components/ui/text-field";

export function PassphraseField(props: ComponentProps<typeof TextField>): ReactNode {
	return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}
