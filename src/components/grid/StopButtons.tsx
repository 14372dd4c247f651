import { memo, type ReactNode } from 'react';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import { CATEGORIES } from '@/src/music/categories';
import { clipById } from '@/src/project/queries';
import { usePalette } from '@/src/theme/usePalette';

import { GridKey } from './GridKey';
import type { GridLayout } from './gridLayout';

function ColumnStop({ col, layout }: { col: number; layout: GridLayout }): ReactNode {
  const { playback, project } = useSession();
  const palette = usePalette();
  const hasClipToStop = usePlayback(({ clips, auditionClipIds }) =>
    [...Object.keys(clips), ...auditionClipIds].some(
      (clipId) => clipById(project.getState(), clipId)?.col === col,
    ),
  );
  const stop = (): void => playback.stopColumn(col);
  return (
    <GridKey
      testID={`stop-${col}`}
      label={`Stop ${CATEGORIES[col]}`}
      actions={[{ name: 'activate', label: 'Stop', run: stop }]}
      onRelease={stop}
      style={{ borderRadius: layout.cornerRadius, backgroundColor: palette.panel }}
    >
      <Icon name="stop" size={14} color={hasClipToStop ? palette.secondaryText : palette.track} />
    </GridKey>
  );
}

/** The row under the pads: a stop for each column, and Stop all under the scenes. */
export const StopButtons = memo(function StopButtons({
  layout,
}: {
  layout: GridLayout;
}): ReactNode {
  const { playback } = useSession();
  const { panel } = usePalette();
  const isSmall = layout.padSize === 'small';
  const stopAll = (): void => playback.stopAll();
  return (
    <>
      {CATEGORIES.map((category, col) => (
        <ColumnStop key={category} col={col} layout={layout} />
      ))}
      <GridKey
        testID="stop-all"
        label="Stop all"
        actions={[{ name: 'activate', label: 'Stop', run: stopAll }]}
        onRelease={stopAll}
        style={{
          flex: layout.sceneShare,
          borderRadius: layout.cornerRadius,
          backgroundColor: panel,
        }}
      >
        <Text variant={isSmall ? 'tag' : 'strongLabel'} fitted>
          {isSmall ? 'All' : 'Stop all'}
        </Text>
      </GridKey>
    </>
  );
});
