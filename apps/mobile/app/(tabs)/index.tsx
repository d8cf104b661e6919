export { IrrigationScreen as default } from "@neerbhoomi/app/src/screens/irrigation/IrrigationScreen";
