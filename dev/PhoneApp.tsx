import { App } from "@neerbhoomi/mobile/App";
import { nativeServices } from "@neerbhoomi/mobile/native";

export default function PhoneApp() {
  return <App services={nativeServices} />;
}
