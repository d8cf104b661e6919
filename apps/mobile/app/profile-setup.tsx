export { ProfileSetupScreen as default } from "@neerbhoomi/app/src/screens/account/ProfileSetupScreen";
