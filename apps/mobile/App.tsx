import { PlatformContext } from "@neerbhoomi/app/src/hooks/usePlatform";
import type { PlatformServices } from "@neerbhoomi/app/src/services/platform/platformServices";
import { FontScaleContext } from "@neerbhoomi/ui";
import { ExpoRoot } from "expo-router";
import { useWindowDimensions } from "react-native";

const routeContext = require.context("./app", true, /\.tsx$/);

interface AppProps {
  services: PlatformServices;
  /** By default, the phone's text size setting. */
  fontScale?: number;
}

export function App({ services, fontScale }: AppProps) {
  const window = useWindowDimensions();
  return (
    <PlatformContext value={services}>
      <FontScaleContext value={fontScale ?? window.fontScale}>
        <ExpoRoot context={routeContext} />
      </FontScaleContext>
    </PlatformContext>
  );
}
