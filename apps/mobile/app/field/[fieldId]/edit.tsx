export { EditFieldScreen as default } from "@neerbhoomi/app/src/screens/fields/EditFieldScreen";
