/** The model file that this build of the app expects. The app carries these, not the host. */
export interface BundleRelease {
  version: string;
  sizeBytes: number;
  /** SHA-256, in lower-case hexadecimal. */
  checksum: string;
}

/** The file in training/released. It only works with the encoding that it was trained on. */
export const RELEASED_BUNDLE: BundleRelease = {
  version: '1.0.0',
  sizeBytes: 7_191_512,
  checksum: 'e55ed47510e9224df63eb639984b972b475bdaa3c50e0317ced64c83c51e2839',
};
