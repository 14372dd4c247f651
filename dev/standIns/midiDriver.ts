import type { MidiDriver } from '@/src/controllers/midiDriver';
import { profileByName } from '@/src/controllers/profiles/detect';

interface PortGroup {
  name: string;
  inputs: MIDIInput[];
  outputs: MIDIOutput[];
}

/**
 * Web MIDI lists ports and not devices. A known controller's ports are put back together by name,
 * in the order listed, so the preview takes two of one model for a single device.
 */
function groupPorts(access: MIDIAccess): Map<string, PortGroup> {
  const groups = new Map<string, PortGroup>();
  function groupOf(port: MIDIPort): PortGroup {
    const name = profileByName(port.name ?? '')?.label ?? port.name ?? port.id;
    const group = groups.get(name) ?? { name, inputs: [], outputs: [] };
    groups.set(name, group);
    return group;
  }
  access.inputs.forEach((port) => port.state === 'connected' && groupOf(port).inputs.push(port));
  access.outputs.forEach((port) => port.state === 'connected' && groupOf(port).outputs.push(port));
  return groups;
}

export function createBrowserMidiDriver(): MidiDriver {
  let accessRequest: Promise<MIDIAccess> | undefined;
  let devicesChanged: (() => void) | undefined;
  let bytesArrived: Parameters<MidiDriver['onBytes']>[0] | undefined;

  async function devices(): Promise<Map<string, PortGroup>> {
    accessRequest ??= navigator.requestMIDIAccess({ sysex: true });
    const access = await accessRequest;
    access.onstatechange = () => devicesChanged?.();
    return groupPorts(access);
  }

  async function listenTo(deviceId: string, portIndexes: number[]): Promise<void> {
    (await devices()).get(deviceId)?.inputs.forEach((input, index) => {
      const forward = ({ data }: MIDIMessageEvent): void =>
        bytesArrived?.(deviceId, index, [...(data ?? [])]);
      input.onmidimessage = portIndexes.includes(index) ? forward : null;
    });
  }

  return {
    listDevices: async () =>
      [...(await devices()).values()].map(({ name, inputs, outputs }) => ({
        id: name,
        name,
        ports: inputs.map((_, index) => ({
          index,
          canRead: true,
          canWrite: index < outputs.length,
        })),
      })),
    open: listenTo,
    close: (deviceId) => listenTo(deviceId, []),
    async send(deviceId, portIndex, messages) {
      const output = (await devices()).get(deviceId)?.outputs[portIndex];
      if (!output) throw new Error('The device is not connected');
      output.send(messages.flat());
    },
    onDevicesChanged(listener) {
      devicesChanged = listener;
    },
    onBytes(listener) {
      bytesArrived = listener;
    },
  };
}
