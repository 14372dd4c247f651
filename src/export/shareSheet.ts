/** The system's share sheet. */
export interface ShareSheet {
  /** Offers WAV files of the cache, by their `FileStore.uri`, in one sheet. Closing it is no error. */
  open(fileUris: string[]): Promise<void>;
}
