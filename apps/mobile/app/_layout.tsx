export { RootLayout as default } from "@neerbhoomi/app/src/screens/shell/RootLayout";
export { CrashScreen as ErrorBoundary } from "@neerbhoomi/app/src/screens/shell/CrashScreen";
