export { CodeScreen as default } from "@neerbhoomi/app/src/screens/account/CodeScreen";
