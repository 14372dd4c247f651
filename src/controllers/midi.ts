import { createTurnTaker } from '@/src/work/createTurnTaker';

import type { MidiDevice, MidiDriver } from './midiDriver';
import type { MidiMessage } from './midiMessages';
import { createStreamParser, type StreamParser } from './streamParser';

export interface MidiListener {
  onConnect(device: MidiDevice): void;
  onDisconnect(device: MidiDevice): void;
  onMessage(device: MidiDevice, message: MidiMessage): void;
  /** The platform would not list its devices. */
  onUnavailable(error: unknown): void;
}

interface Attached {
  device: MidiDevice;
  parsers: Map<number, StreamParser>;
}

/** A device's name and ports can fill in after it first appears, and it is then met afresh. */
function isUnchanged(known: MidiDevice, found: MidiDevice): boolean {
  const describe = ({ id, name, ports }: MidiDevice): string =>
    JSON.stringify([
      id,
      name,
      ports.map(({ index, canRead, canWrite }) => [index, canRead, canWrite]),
    ]);
  return describe(known) === describe(found);
}

/** Turns a driver's bytes and hot-plug hints into messages, connects and disconnects. */
export function listenToMidi(driver: MidiDriver, listener: MidiListener): void {
  const attached = new Map<string, Attached>();
  const takeTurn = createTurnTaker();

  async function compareDevices(): Promise<void> {
    const playable = (await driver.listDevices()).filter(({ ports }) =>
      ports.some((port) => port.canRead),
    );
    for (const { device } of [...attached.values()]) {
      if (playable.some((found) => isUnchanged(device, found))) continue;
      attached.delete(device.id);
      listener.onDisconnect(device);
    }
    for (const device of playable.filter(({ id }) => !attached.has(id))) {
      const parsers = new Map(device.ports.map(({ index }) => [index, createStreamParser()]));
      attached.set(device.id, { device, parsers });
      listener.onConnect(device);
    }
  }

  const rescan = (): void => void takeTurn(compareDevices).catch(listener.onUnavailable);

  driver.onBytes((deviceId, portIndex, chunk) => {
    const sender = attached.get(deviceId);
    if (!sender) return;
    for (const message of sender.parsers.get(portIndex)?.(chunk) ?? []) {
      listener.onMessage(sender.device, message);
    }
  });
  driver.onDevicesChanged(rescan);
  rescan();
}
