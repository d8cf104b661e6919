import type { ApiClient } from "@neerbhoomi/api";
import { waitFor } from "@testing-library/react-native";

export function waitForProfile(api: ApiClient, expected: object): Promise<void> {
  return waitFor(async () => expect(await api.request("GET /users/me")).toMatchObject(expected));
}
