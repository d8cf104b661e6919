import type { Schemas } from "@neerbhoomi/api";
import { useRef } from "react";
import { Platform } from "react-native";
import { listStoredAccountIds } from "../../services/session/credentials";
import { useAuthentication } from "../session/useSession";
import { useLanguage } from "../useLanguage";
import { usePlatform } from "../usePlatform";
import { usePublicApi } from "./usePublicApi";

const MAX_KNOWN_ACCOUNT_COUNT = 10;

export type AccountProof = Pick<Schemas["CodeVerification"], "accountAnswer" | "startsNewAccount">;

/** Names this phone in the list of signed-in phones. */
function getDeviceName(): string | undefined {
  if (Platform.OS === "android") return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.select({ ios: "iPhone" });
}

/** Returns the function that exchanges a code for a session, and opens it. */
export function useCodeVerification(phone: string, isLanguageChosen: boolean) {
  const { signIn } = useAuthentication();
  const { keyValueStore } = usePlatform();
  const api = usePublicApi();
  const language = useLanguage();
  const tokenRef = useRef<string | null>(null);

  return async (code: string, proof?: AccountProof): Promise<void> => {
    const knownAccountIds = listStoredAccountIds(keyValueStore).slice(0, MAX_KNOWN_ACCOUNT_COUNT);
    const body = { phone, code, deviceName: getDeviceName(), knownAccountIds, ...proof };
    // A code works once, so the token is kept for a retry when loading the profile fails.
    const token = tokenRef.current ?? (await api.request("POST /auth/verify", { body })).token;
    tokenRef.current = token;
    await signIn(token, { language, isExplicit: isLanguageChosen });
  };
}
