export { LicencesScreen as default } from "@/components/settings/licences-screen";
