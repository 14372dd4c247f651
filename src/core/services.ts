import type { AudioEngine } from '@/src/audio/audioEngine';
import type { MidiDriver } from '@/src/controllers/midiDriver';
import type { BundleNetwork } from '@/src/download/bundleNetwork';
import type { ShareSheet } from '@/src/export/shareSheet';
import type { Inference } from '@/src/model/inference';
import type { FileStore } from '@/src/storage/fileStore';
import type { Preferences } from '@/src/storage/settings';
import type { ReadonlyStore } from '@/src/work/stores';
import type { YieldToScreen } from '@/src/work/work';

import type { BufferSizeControl } from './bufferSize';

/** `selection` for switching, `light` for pads and snapping, `medium` for a hold or Record. */
export type HapticKind = 'selection' | 'light' | 'medium' | 'success';

/** Everything that touches the device. The entry point builds these once and hands them in. */
export interface Services {
  /** Projects, settings and the model. */
  documents: FileStore;
  /** Exports, which the system may clear. */
  cache: FileStore;
  audio: AudioEngine;
  /** Null where the system sets the buffer size itself. */
  bufferSize: BufferSizeControl | null;
  inference: Inference;
  bundleNetwork: BundleNetwork;
  midi: MidiDriver;
  share: ShareSheet;
  isInForeground: ReadonlyStore<boolean>;
  isBatteryLow: ReadonlyStore<boolean>;
  yieldToScreen: YieldToScreen;
  haptics(kind: HapticKind): void;
  keepAwake(isNeeded: boolean): void;
  /** For what the system draws, such as the share sheet. */
  setSystemAppearance(appearance: Preferences['appearance']): void;
}
