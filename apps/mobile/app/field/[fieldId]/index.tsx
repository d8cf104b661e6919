export { FieldDetailScreen as default } from "@neerbhoomi/app/src/screens/satellite/FieldDetailScreen";
