export { ArScreen as default } from "@neerbhoomi/app/src/screens/ar/ArScreen";
