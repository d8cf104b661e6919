import { ApiError, createApiClient } from "@neerbhoomi/api";
import type { PlatformServices } from "../platform/platformServices";
import { readJson } from "../storedJson";

const TOKENS_KEY = "tokensToRevoke";

type Services = Pick<PlatformServices, "config" | "secureStore">;

function listTokens({ secureStore }: Services): string[] {
  return readJson<string[]>(secureStore, TOKENS_KEY) ?? [];
}

/** Revokes the tokens of earlier sign-outs. A token is kept until the server has answered. */
export async function revokePendingTokens(services: Services): Promise<void> {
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

/** Revokes `token` now or, without a network, at the next `revokePendingTokens`. */
export function revokeToken(services: Services, token: string): Promise<void> {
  services.secureStore.setItem(TOKENS_KEY, JSON.stringify([...listTokens(services), token]));
  return revokePendingTokens(services);
}
