import type { ReactNode } from 'react';

import { useProject, useSession } from '@/src/hooks/useSession';
import { changeProject } from '@/src/project/edits';
import { usePalette } from '@/src/theme/usePalette';

import { Fader } from './Fader';
import { Strip } from './Strip';

export function MasterStrip({ width }: { width: number }): ReactNode {
  const { project, playback } = useSession();
  const { secondaryText } = usePalette();
  const gainDb = useProject((document) => document.project.masterGainDb);
  return (
    <Strip name="Master" width={width}>
      <Fader
        name="Master"
        gainDb={gainDb}
        color={secondaryText}
        onChange={(masterGainDb) => project.edit(changeProject({ masterGainDb }))}
        readPeak={playback.meters.masterPeak}
      />
    </Strip>
  );
}
