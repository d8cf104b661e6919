export { PhonesScreen as default } from "@neerbhoomi/app/src/screens/settings/PhonesScreen";
