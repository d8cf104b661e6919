export { HelpScreen as default } from "@neerbhoomi/app/src/screens/settings/HelpScreen";
