import { router } from "expo-router";
import { useLibrary } from "@/contexts/library";

/** Opens a blank page. Its entry is made only when something is put in it. */
export function useNewNotebook(): () => Promise<void> {
	const { cipher } = useLibrary();
	return async () => router.push(`/notebook/${cipher.randomId()}?new=1`);
}
