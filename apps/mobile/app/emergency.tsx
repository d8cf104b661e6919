export { EmergencyScreen as default } from "@neerbhoomi/app/src/screens/emergency/EmergencyScreen";
