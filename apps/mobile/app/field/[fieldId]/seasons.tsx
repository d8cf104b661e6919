export { SeasonHistoryScreen as default } from "@neerbhoomi/app/src/screens/fields/SeasonHistoryScreen";
