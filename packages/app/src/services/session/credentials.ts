import type { Schemas } from "@neerbhoomi/api";
import type { KeyValueStoreService } from "../platform/keyValueStore";
import type { SecureStoreService } from "../platform/secureStore";
import { readJson, trySetItem } from "../storedJson";

const SESSION_KEY = "session";
const USER_KEY = "user";

export type User = Schemas["UserResponse"];

export interface Credentials {
  token: string;
  user: User;
}

interface Stores {
  secureStore: SecureStoreService;
  keyValueStore: KeyValueStoreService;
}

export interface AccountStorage extends KeyValueStoreService {
  /** Removes every item, and ignores the writes of work that finishes after the sign-out. */
  eraseItems(): void;
}

/** Returns the part of `store` that belongs to one account. */
export function createAccountStorage(store: KeyValueStoreService, userId: string): AccountStorage {
  const prefix = `account/${userId}/`;
  let isErased = false;
  const storage: AccountStorage = {
    getItem: (key) => store.getItem(prefix + key),
    setItem(key, value) {
      if (!isErased) store.setItem(prefix + key, value);
    },
    removeItem: (key) => store.removeItem(prefix + key),
    getAllKeys: () =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    eraseItems() {
      isErased = true;
      storage.getAllKeys().forEach((key) => storage.removeItem(key));
    },
  };
  return storage;
}

/** Returns the ids of the accounts that have data on this phone, as after an expired session. */
export function listStoredAccountIds(store: KeyValueStoreService): string[] {
  const ids = store.getAllKeys().flatMap((key) => /^account\/([^/]+)\//.exec(key)?.[1] ?? []);
  return [...new Set(ids)];
}

export function loadCredentials({ secureStore, keyValueStore }: Stores): Credentials | null {
  const session = readJson<{ token: string; userId: string }>(secureStore, SESSION_KEY);
  if (!session) return null;
  // The iOS keychain outlives an uninstall, so a token can exist without its user.
  const user = readJson<User>(createAccountStorage(keyValueStore, session.userId), USER_KEY);
  return user && { token: session.token, user };
}

export function saveUser(store: KeyValueStoreService, user: User): void {
  trySetItem(createAccountStorage(store, user.id), USER_KEY, JSON.stringify(user));
}

export function saveCredentials(
  { secureStore, keyValueStore }: Stores,
  { token, user }: Credentials,
): void {
  saveUser(keyValueStore, user);
  secureStore.setItem(SESSION_KEY, JSON.stringify({ token, userId: user.id }));
}

export function clearCredentials(secureStore: SecureStoreService): void {
  secureStore.setItem(SESSION_KEY, JSON.stringify(null));
}
