/** Keys are made by the server: letters, digits, `-`, `.` and `/`. */
export interface FileStorage {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Removing a missing file is not an error. */
  remove(key: string): Promise<void>;
}
