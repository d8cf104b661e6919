import { ApiError, createApiClient } from "@neerbhoomi/api";
import { onlineManager } from "@tanstack/react-query";
import type { PlatformServices } from "../platform/platformServices";
import { readJson } from "../storedJson";

const TOKENS_KEY = "tokensToRevoke";
export const REVOCATION_RETRY_INTERVAL_MS = 15_000;

type Services = Pick<PlatformServices, "config" | "secureStore">;

function listTokens({ secureStore }: Services): string[] {
  return readJson<string[]>(secureStore, TOKENS_KEY) ?? [];
}

/** Revokes the tokens of earlier sign-outs. A token is kept until the server has answered. */
async function revokePendingTokens(services: Services): Promise<void> {
  for (const token of listTokens(services)) {
    try {
      await createApiClient({ baseUrl: services.config.apiUrl, token }).request(
        "POST /auth/sign-out",
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRetryable) return;
    }
    const remainingTokens = listTokens(services).filter((other) => other !== token);
    services.secureStore.setItem(TOKENS_KEY, JSON.stringify(remainingTokens));
  }
}

/**
 * Retries pending revocations until the returned function is called. A request can time out while
 * the phone reports a network throughout, so a change of the network state is not enough.
 */
export function startTokenRevocation(services: Services): () => void {
  function retryRevocation(): void {
    if (onlineManager.isOnline()) void revokePendingTokens(services);
  }

  retryRevocation();
  const timer = setInterval(retryRevocation, REVOCATION_RETRY_INTERVAL_MS);
  const unsubscribe = onlineManager.subscribe(retryRevocation);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Revokes `token` now or, if that fails, at a retry of `startTokenRevocation`. */
export function revokeToken(services: Services, token: string): Promise<void> {
  services.secureStore.setItem(TOKENS_KEY, JSON.stringify([...listTokens(services), token]));
  return revokePendingTokens(services);
}
