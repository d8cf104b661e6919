export { DeleteAccountScreen as default } from "@neerbhoomi/app/src/screens/settings/DeleteAccountScreen";
