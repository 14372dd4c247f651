import type { AudioEngine } from '@/src/audio/audioEngine';
import type { FileStore } from '@/src/storage/fileStore';
import type { ReadonlyStore } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

/** `selection` for switching, `light` for pads and snapping, `medium` for a hold or Record. */
export type HapticKind = 'selection' | 'light' | 'medium' | 'success';

/** Everything that touches the device. The entry point builds these once and hands them in. */
export interface Services {
  /** Projects, settings and the model. */
  documents: FileStore;
  /** Exports, which the system may clear. */
  cache: FileStore;
  audio: AudioEngine;
  isInForeground: ReadonlyStore<boolean>;
  isBatteryLow: ReadonlyStore<boolean>;
  yieldToScreen: YieldToScreen;
  haptics(kind: HapticKind): void;
  keepAwake(isNeeded: boolean): void;
}
