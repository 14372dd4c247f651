import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { PillGroup } from '@/src/components/PillGroup';
import { useCore } from '@/src/hooks/useCore';
import { BUFFER_SIZES_FRAMES } from '@/src/storage/settings';

export function BufferSizeSettings(): ReactNode {
  const { services, settings, grantedBufferFrames } = useCore();
  const chosenFrames = useStore(settings.store, ({ bufferSizeFrames }) => bufferSizeFrames);
  const grantedFrames = useStore(grantedBufferFrames);

  if (services.bufferSize === null) {
    return (
      <GroupedList heading="Audio">
        <ListRow icon="speed" title="Buffer size" value="Set by the system" />
      </GroupedList>
    );
  }
  return (
    <GroupedList
      heading="Audio"
      footnote="A smaller buffer answers sooner. Choose a larger one if you hear crackles. The system applies it while sound plays."
    >
      <ListRow
        icon="speed"
        title="Buffer size"
        value={grantedFrames === null ? 'Set by the system' : `${grantedFrames} in use`}
      >
        <PillGroup
          label="Buffer size in frames"
          hideLabel
          fillsLine
          options={BUFFER_SIZES_FRAMES}
          value={chosenFrames}
          onChange={(bufferSizeFrames) => void settings.change({ bufferSizeFrames })}
        />
      </ListRow>
    </GroupedList>
  );
}
