export { PrivacyScreen as default } from "@neerbhoomi/app/src/screens/settings/PrivacyScreen";
