/** Keys are made by the server: letters, digits, `-`, `.` and `/`. */
export interface FileStorage {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Removing a missing file is not an error. */
  remove(key: string): Promise<void>;
}

/** Refuses a key that could name something outside the storage. */
export function checkedKey(key: string): string {
  if (!key.split('/').every(part => /^[\w-][\w.-]*$/.test(part))) {
    throw new Error('That is not a storage key');
  }
  return key;
}
