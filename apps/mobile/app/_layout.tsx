export { RootLayout as default } from "@neerbhoomi/app/src/screens/shell/RootLayout";
