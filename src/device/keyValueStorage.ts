/** The part of AsyncStorage that we use. One key's write is atomic; on iOS a write of several is not. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Refuses an empty list. */
  multiSet(entries: [string, string][]): Promise<void>;
  /** Refuses an empty list. */
  multiRemove(keys: readonly string[]): Promise<void>;
}
