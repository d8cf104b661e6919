import { App } from "@neerbhoomi/mobile/App";
import { getStandInOptions } from "./standInControls";
import { standInServices } from "./standIns";

export function BrowserApp() {
  const { fontScale } = getStandInOptions<{ fontScale: number }>("display");
  return <App services={standInServices} fontScale={fontScale} />;
}
