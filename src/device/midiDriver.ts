import { Platform } from 'react-native';

import { requireUsbMidi } from '@/modules/usb-midi';
import type { MidiDriver } from '@/src/controllers/midiDriver';
import { messageToWords, wordsToBytes } from '@/src/controllers/universalPackets';

export function createDeviceMidiDriver(): MidiDriver {
  const usbMidi = requireUsbMidi();
  const speaksInWords = Platform.OS === 'ios';

  return {
    listDevices: () => usbMidi.listDevices(),
    open: (deviceId, portIndexes) => usbMidi.open(deviceId, portIndexes),
    close: (deviceId) => usbMidi.close(deviceId),
    send: (deviceId, portIndex, messages) =>
      usbMidi.send(deviceId, portIndex, speaksInWords ? messages.map(messageToWords) : messages),
    onDevicesChanged(listener) {
      usbMidi.addListener('onDevicesChanged', listener);
    },
    onBytes(listener) {
      usbMidi.addListener('onData', ({ deviceId, portIndex, data }) =>
        listener(deviceId, portIndex, speaksInWords ? wordsToBytes(data) : data),
      );
    },
  };
}
