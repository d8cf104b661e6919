export { SeasonScreen as default } from "@neerbhoomi/app/src/screens/seasons/SeasonScreen";
