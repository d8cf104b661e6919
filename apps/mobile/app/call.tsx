export { CallScreen as default } from "@neerbhoomi/app/src/screens/call/CallScreen";
