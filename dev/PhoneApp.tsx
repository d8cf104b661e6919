import { App } from "@neerbhoomi/mobile/App";
import { nativeServices } from "@neerbhoomi/mobile/native";
import { selectSimulations } from "./simulations";

const services = { ...nativeServices, ...selectSimulations(process.env.EXPO_PUBLIC_SIMULATIONS) };

export default function PhoneApp() {
  return <App services={services} />;
}
