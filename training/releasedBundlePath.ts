import { join } from 'node:path';

/** The file to host, which `RELEASED_BUNDLE` describes. */
export const RELEASED_BUNDLE_PATH = join(__dirname, 'released', 'padbloom-notes.onnx');
