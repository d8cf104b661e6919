import type { ReadRoute } from "@neerbhoomi/app/src/services/api/apiQuery";
import { readArchive } from "@neerbhoomi/app/src/services/conversations/archive";
import { createAccountStorage } from "@neerbhoomi/app/src/services/session/credentials";
import { waitFor } from "@testing-library/react-native";
import type { renderApp } from "./renderApp";

/** Waits until the conversations are stored on the phone, which is the last step of a prefetch. */
export async function waitForArchive(app: Awaited<ReturnType<typeof renderApp>>): Promise<void> {
  const storage = createAccountStorage(app.services.keyValueStore, app.user.id);
  await waitFor(() => expect(readArchive(storage)).toBeDefined());
}

export async function waitForStoredReply(
  { services }: Awaited<ReturnType<typeof renderApp>>,
  route: ReadRoute,
): Promise<void> {
  await waitFor(() => expect(services.keyValueStore.getAllKeys().join()).toContain(`"${route}"`));
}
