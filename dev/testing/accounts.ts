import { createApiClient, type ApiClient, type Schemas } from "@neerbhoomi/api";
import type { Credentials } from "@neerbhoomi/app/src/services/session/credentials";
import { randomInt } from "node:crypto";

export interface TestAccount extends Credentials {
  fieldIds: string[];
  /** A client that is signed in to this account, independent of the app under test. */
  api: ApiClient;
}

export function getApiUrl(): string {
  if (!process.env.API_URL) throw new Error("API_URL is not set; the global setup did not run");
  return process.env.API_URL;
}

function sendDevelopmentRequest(route: string, body?: object): Promise<unknown> {
  return createApiClient({ baseUrl: getApiUrl() }).send(route, { body }, { timeoutMs: 120_000 });
}

/** Creates an account in the state that the development server's `scenario` builds. */
export async function createAccount(
  scenario: string,
  profile: Schemas["UserUpdate"] = {},
): Promise<TestAccount> {
  const reply = await sendDevelopmentRequest(`POST /dev/scenarios/${scenario}`, profile);
  const { token, fieldIds } = reply as Pick<TestAccount, "token" | "fieldIds">;
  const api = createApiClient({ baseUrl: getApiUrl(), token });
  return { token, fieldIds, api, user: await api.request("GET /users/me") };
}

/** Replaces "{fieldId}" in `route` with the id of the account's first field. */
export function resolveAppRoute(route: string, account: TestAccount): string {
  return route.replace("{fieldId}", account.fieldIds[0] ?? "");
}

/** Returns the ten digits of an Indian mobile number that no other test uses. */
export function createPhoneNumber(): string {
  return String(randomInt(9_800_000_000, 9_900_000_000));
}

export async function fetchLastCode(phone: string): Promise<string> {
  const reply = await sendDevelopmentRequest(`GET /dev/codes/${phone}`);
  return (reply as { code: string }).code;
}

export async function createWrongCode(phone: string): Promise<string> {
  return (await fetchLastCode(phone)) === "111111" ? "222222" : "111111";
}

/** Makes the account look unused for long enough that a new phone has to answer a question. */
export async function makeAccountDormant({ user }: TestAccount): Promise<void> {
  await sendDevelopmentRequest(`POST /dev/users/${user.id}/dormancy`);
}
