/** Durable storage. A write is on disk when the call returns. */
export interface KeyValueStoreService {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}
