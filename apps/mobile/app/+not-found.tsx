export { NotFoundScreen as default } from "@neerbhoomi/app/src/screens/shell/NotFoundScreen";
