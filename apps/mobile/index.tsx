import "@expo/metro-runtime";
import "@neerbhoomi/ui/src/theme";
import { registerRootComponent } from "expo";
import { App } from "./App";
import { nativeServices } from "./native";

registerRootComponent(() => <App services={nativeServices} />);
