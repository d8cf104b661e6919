export { SettingsScreen as default } from "@neerbhoomi/app/src/screens/settings/SettingsScreen";
