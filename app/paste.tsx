export { PasteScreen as default } from "@/components/paste/paste-screen";
