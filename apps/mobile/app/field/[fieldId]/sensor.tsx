export { SensorScreen as default } from "@neerbhoomi/app/src/screens/sensor/SensorScreen";
