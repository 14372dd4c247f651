/** One whole MIDI message. */
export type MidiBytes = number[];

interface MidiPort {
  index: number;
  canRead: boolean;
  canWrite: boolean;
}

export interface MidiDevice {
  /** The system's id. Two devices may share a name, and Android gives a new id at every plug-in. */
  id: string;
  name: string;
  ports: MidiPort[];
}

/** The platform's MIDI, as plain bytes. Any call may reject, since a cable can go at any time. */
export interface MidiDriver {
  listDevices(): Promise<MidiDevice[]>;
  open(deviceId: string, portIndexes: number[]): Promise<void>;
  close(deviceId: string): Promise<void>;
  send(deviceId: string, portIndex: number, messages: MidiBytes[]): Promise<void>;
  onDevicesChanged(listener: () => void): void;
  /** A chunk may hold several messages, or part of one. */
  onBytes(listener: (deviceId: string, portIndex: number, chunk: number[]) => void): void;
}
