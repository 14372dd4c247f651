import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ControllerStatus } from '@/src/controllers/connection';
import { ALL_CHANNELS, MIDI_CHANNELS } from '@/src/controllers/presses';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useCore } from '@/src/hooks/useCore';
import { useIsWide } from '@/src/hooks/useIsWide';

import { joinDetails } from '../format';
import { GroupedList } from '../GroupedList';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { PillGroup } from '../PillGroup';

import { describeControl } from './describeControl';

const CHANNEL_FILTERS = Array.from({ length: MIDI_CHANNELS + 1 }, (_, channel) => channel);
const PROBLEMS = {
  cannotOpen: 'It could not be opened',
  cannotLight: 'Its lights are not answering',
};

export function DeviceGroup({ device }: { device: ControllerStatus }): ReactNode {
  const { controllers } = useCore();
  const isWide = useIsWide();
  const { id, label, connected, problem, isTesting, lastPressed } = device;
  const isKeyboard = device.kind === 'generic';
  const pressed = lastPressed ? describeControl(lastPressed) : undefined;
  useAnnouncement(pressed);

  const testLabel = isTesting ? 'End test' : 'Test';
  return (
    <GroupedList footnote={isTesting ? 'Presses do not reach the grid during a test.' : undefined}>
      <ListRow
        icon={isKeyboard ? 'keyboard' : 'controller'}
        title={id}
        detail={joinDetails(connected ? 'Connected' : 'Not connected', label !== id && label)}
        trailing={
          <Pill
            label={testLabel}
            accessibilityLabel={`${testLabel}, ${id}`}
            selected={isTesting}
            disabled={!connected}
            onPress={() => controllers.test(isTesting ? null : id)}
          />
        }
      />
      {connected && problem !== null && (
        <ListRow
          icon="warning"
          tone="danger"
          title={PROBLEMS[problem]}
          detail="Close any other app that uses it, or plug it in again."
        />
      )}
      {isTesting && (
        <ListRow
          icon="tap"
          title="Last pressed"
          value={pressed ?? (isKeyboard ? 'Play a note' : 'Press a pad')}
        />
      )}
      {connected && isKeyboard && (
        <ListRow icon="mixer" title="Channel filter">
          <PillGroup
            label={`Channel filter, ${id}`}
            hideLabel
            options={CHANNEL_FILTERS}
            value={device.channel}
            labelOf={(channel) => (channel === ALL_CHANNELS ? 'All' : String(channel))}
            onChange={(channel) => void controllers.setChannel(id, channel)}
            pillStyle={isWide ? styles.nineToALine : styles.sixToALine}
          />
        </ListRow>
      )}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  sixToALine: { minWidth: '14.3%', paddingHorizontal: 4 },
  nineToALine: { minWidth: '9.8%', paddingHorizontal: 4 },
});
