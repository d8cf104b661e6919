/** Encrypted storage for session tokens. */
export interface SecureStoreService {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}
