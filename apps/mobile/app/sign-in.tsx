export { SignInScreen as default } from "@neerbhoomi/app/src/screens/account/SignInScreen";
