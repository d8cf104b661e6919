import "@expo/metro-runtime";
import "@neerbhoomi/ui/src/theme";
import { registerRootComponent } from "expo";
import { lazy } from "react";

if (process.env.EXPO_OS === "web") {
  registerRootComponent(require("./BrowserApp").BrowserApp);
} else {
  // Metro bundles a dynamic import on request, so the browser's bundle has no native adapter.
  registerRootComponent(lazy(() => import("./PhoneApp")));
}
