import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FIRST_KEYBOARD_NOTE, LAST_KEYBOARD_NOTE } from '@/src/controllers/presses';
import { useCore } from '@/src/hooks/useCore';

import { EmptyState } from '../EmptyState';
import { GroupedList } from '../GroupedList';
import { ListRow } from '../ListRow';
import { Page } from '../Page';

import { DeviceGroup } from './DeviceGroup';

export function ControllersScreen(): ReactNode {
  const { controllers } = useCore();
  const { devices, problem } = useStore(controllers.store);
  // A test left running would keep its controller from playing the grid.
  useFocusEffect(useCallback(() => () => controllers.test(null), [controllers]));

  return (
    <Page title="Controllers">
      {devices.map((device) => (
        <DeviceGroup key={device.id} device={device} />
      ))}
      {devices.length === 0 && (
        <View>
          <EmptyState
            icon="usb"
            title={problem === null ? 'No controllers connected' : 'MIDI is not available'}
            message={problem ?? 'Plug one into the USB port and it plays the grid at once.'}
          />
        </View>
      )}
      <GroupedList heading="Supported">
        <ListRow
          icon="controller"
          title="Novation Launchpad"
          detail="Mini MK3, X, Pro MK3 and MK2"
        />
        <ListRow
          icon="controller"
          title="Akai APC40"
          detail="Original and mkII. The arrows move its five rows."
        />
        <ListRow
          icon="controller"
          title="Ableton Push 2"
          detail="Pads, scenes and Play. Its display stays dark."
        />
        <ListRow
          icon="keyboard"
          title="Any MIDI keyboard"
          detail={`Notes ${FIRST_KEYBOARD_NOTE} to ${LAST_KEYBOARD_NOTE} tap the pads, from the top left.`}
        />
      </GroupedList>
      <GroupedList heading="Connecting">
        <ListRow
          icon="usb"
          title="Cable"
          detail="USB-C devices take a plain cable. Lightning needs a USB camera adapter, and Micro-USB an OTG adapter."
        />
        <ListRow
          icon="bolt"
          title="Power"
          detail="If it restarts or stays dark, use a powered hub. Push 2 and the original APC40 need their own adapters."
        />
      </GroupedList>
    </Page>
  );
}
