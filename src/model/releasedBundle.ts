/** The model file that this build of the app expects. The app carries these, not the host. */
export interface BundleRelease {
  version: string;
  sizeBytes: number;
  /** SHA-256, in lower-case hexadecimal. */
  checksum: string;
}

/** The file in training/released. It only works with the encoding that it was trained on. */
export const RELEASED_BUNDLE: BundleRelease = {
  version: '0.1.0',
  sizeBytes: 6_597_132,
  checksum: 'cb576facb6e7780a9974a754a06615358c32b69fca820901a4cd9382f6578d0e',
};
