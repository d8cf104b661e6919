export { WaterLogScreen as default } from "@neerbhoomi/app/src/screens/irrigation/WaterLogScreen";
