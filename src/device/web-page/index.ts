import { getNetworkStateAsync } from "expo-network";
import type { WebPage } from "./contract";
import { requestPage } from "./request";

export const webPage: WebPage = {
	get: requestPage,
	isOffline: async () => (await getNetworkStateAsync()).isConnected === false,
};
