import { App } from "@neerbhoomi/mobile/App";
import { router } from "expo-router";
import { getStandInOptions, registerStandInControls } from "./standInControls";
import { standInServices } from "./standIns";

// A link opens a screen of the running app, while a browser would load the page again.
registerStandInControls("router", { navigate: router.navigate });

export function BrowserApp() {
  const { fontScale } = getStandInOptions<{ fontScale: number }>("display");
  return <App services={standInServices} fontScale={fontScale} />;
}
