export { FieldsScreen as default } from "@neerbhoomi/app/src/screens/fields/FieldsScreen";
