export { UnsentChangesScreen as default } from "@neerbhoomi/app/src/screens/sync/UnsentChangesScreen";
