export { NewFieldScreen as default } from "@neerbhoomi/app/src/screens/fields/NewFieldScreen";
