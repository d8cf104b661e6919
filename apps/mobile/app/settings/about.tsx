export { AboutScreen as default } from "@neerbhoomi/app/src/screens/settings/AboutScreen";
