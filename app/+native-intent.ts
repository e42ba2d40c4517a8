export { routeForLink as redirectSystemPath } from "@/src/device/incoming/share-link";
