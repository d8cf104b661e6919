import { createContext, use } from "react";
import type { PlatformServices } from "../services/platform/platformServices";

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = use(PlatformContext);
  if (!services) throw new Error("usePlatform requires a PlatformContext provider");
  return services;
}
