export { EditorScreen as default } from "@/components/reader/editor-screen";
