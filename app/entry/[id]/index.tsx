export { ReaderScreen as default } from "@/components/reader/reader-screen";
