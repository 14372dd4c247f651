import { ExplainedError } from '@/src/notices/explain';

export class StorageFullError extends ExplainedError {
  constructor() {
    super('The device is out of storage. Free some space and try again.');
  }
}

/**
 * One folder of the device's storage. Paths are relative to it and use `/`. Whatever writes makes
 * the folders it needs, is not atomic, and throws `StorageFullError` when there is no room.
 */
export interface FileStore {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  write(path: string, contents: string | Uint8Array): Promise<void>;
  /** Makes the file if it is not there. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Renames a file or folder in one step. Nothing may exist at `to`. */
  rename(from: string, to: string): Promise<void>;
  copyFile(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder. A missing folder has none. */
  list(folder: string): Promise<string[]>;
  /** The size of a file or of all that a folder holds, or null if nothing is there. */
  sizeBytes(path: string): Promise<number | null>;
  freeBytes(): Promise<number>;
  /** The address by which native libraries and the share sheet know a file. */
  uri(path: string): string;
}
