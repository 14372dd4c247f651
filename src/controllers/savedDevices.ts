import { z } from 'zod';

import type { FileStore } from '@/src/storage/fileStore';
import { readJsonFile, writeJsonFile } from '@/src/storage/jsonFile';
import { createTurnTaker } from '@/src/work/createTurnTaker';

import { ALL_CHANNELS, MIDI_CHANNELS } from './presses';
import { CONTROLLER_KINDS } from './profiles/profile';

const DEVICES_PATH = 'controllers.json';

const controllerDeviceSchema = z.object({
  /** The device's name, numbered if several share it: the system's ids do not outlast a replug. */
  id: z.string(),
  kind: z.enum(CONTROLLER_KINDS),
  connected: z.boolean(),
  channel: z.int().min(ALL_CHANNELS).max(MIDI_CHANNELS),
});
export type ControllerDevice = z.infer<typeof controllerDeviceSchema>;

/** The devices whose channel filter the user has set. */
export interface SavedDevices {
  load(): Promise<void>;
  channelOf(id: string): number;
  save(device: ControllerDevice): Promise<void>;
}

export function createSavedDevices(files: FileStore): SavedDevices {
  const takeTurn = createTurnTaker();
  let devices: ControllerDevice[] = [];

  return {
    async load() {
      devices = z
        .array(controllerDeviceSchema)
        .parse((await readJsonFile(files, DEVICES_PATH)) ?? []);
    },
    channelOf: (id) => devices.find((device) => device.id === id)?.channel ?? ALL_CHANNELS,
    save(device) {
      devices = [
        ...devices.filter(({ id }) => id !== device.id),
        controllerDeviceSchema.parse(device),
      ];
      return takeTurn(() => writeJsonFile(files, DEVICES_PATH, devices));
    },
  };
}
