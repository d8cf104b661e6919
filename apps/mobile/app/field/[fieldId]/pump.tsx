export { PumpSetupScreen as default } from "@neerbhoomi/app/src/screens/irrigation/PumpSetupScreen";
