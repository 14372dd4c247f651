import type { MidiBytes, MidiDevice, MidiDriver } from '@/src/controllers/midiDriver';
import { fromHex, toHex } from '@/test/hexBytes';

type ScriptedEvent =
  | { plugIn: string; name: string; portCount?: number }
  | { unplug: string }
  | { from: string; port?: number; hex: string };

/** Replays scripted events, and records what the app sends. */
export class FakeMidiDriver implements MidiDriver {
  sent: { deviceId: string; portIndex: number; hex: string }[] = [];
  failsToOpen = false;
  failsToSend = false;

  private devices: MidiDevice[] = [];
  private readonly openPorts = new Map<string, number[]>();
  private devicesChanged?: () => void;
  private bytesArrived?: Parameters<MidiDriver['onBytes']>[0];

  replay(...events: ScriptedEvent[]): void {
    for (const event of events) {
      if ('plugIn' in event) {
        const ports = Array.from({ length: event.portCount ?? 1 }, (_, index) => ({
          index,
          canRead: true,
          canWrite: true,
        }));
        this.devices = [...this.devices, { id: event.plugIn, name: event.name, ports }];
        this.devicesChanged?.();
      } else if ('unplug' in event) {
        this.devices = this.devices.filter(({ id }) => id !== event.unplug);
        this.devicesChanged?.();
      } else if (this.openPorts.get(event.from)?.includes(event.port ?? 0)) {
        this.bytesArrived?.(event.from, event.port ?? 0, fromHex(event.hex));
      }
    }
  }

  /** What was sent to a device since this was last asked. */
  takeSentTo(deviceId: string): string[] {
    const taken = this.sent.filter((message) => message.deviceId === deviceId);
    this.sent = this.sent.filter((message) => message.deviceId !== deviceId);
    return taken.map(({ hex }) => hex);
  }

  async listDevices(): Promise<MidiDevice[]> {
    return this.devices;
  }

  async open(deviceId: string, portIndexes: number[]): Promise<void> {
    if (this.failsToOpen) throw new Error('The port is busy');
    this.openPorts.set(deviceId, portIndexes);
  }

  async close(deviceId: string): Promise<void> {
    this.openPorts.delete(deviceId);
  }

  async send(deviceId: string, portIndex: number, messages: MidiBytes[]): Promise<void> {
    if (this.failsToSend || !this.openPorts.get(deviceId)?.includes(portIndex))
      throw new Error('Broken pipe');
    this.sent.push(...messages.map((bytes) => ({ deviceId, portIndex, hex: toHex(bytes) })));
  }

  onDevicesChanged(listener: () => void): void {
    this.devicesChanged = listener;
  }

  onBytes(listener: Parameters<MidiDriver['onBytes']>[0]): void {
    this.bytesArrived = listener;
  }
}
