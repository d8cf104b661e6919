export { TabsLayout as default } from "@neerbhoomi/app/src/screens/shell/TabsLayout";
