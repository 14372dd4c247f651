import { useRouter } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';

import type { PadView } from '@/src/actions/padView';
import { tapPad, type UndoTap } from '@/src/actions/tapPad';
import { usePadView } from '@/src/hooks/usePadView';
import { useSession } from '@/src/hooks/useSession';
import { isSounding } from '@/src/playback/playStates';
import { isLoaded, type Pad } from '@/src/project/queries';
import type { Palette } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { ClipFace } from './ClipFace';
import { GridKey, type KeyAction } from './GridKey';
import type { GridLayout } from './gridLayout';
import { padLabel } from './padLabel';
import { createPadTaps } from './padTaps';
import { StatusFace } from './StatusFace';

function groundOf({ content, playback }: PadView, col: number, palette: Palette): string {
  const { fill, tint } = palette.columns[col];
  return {
    empty: palette.emptyPad,
    queued: palette.panel,
    generating: tint,
    failed: palette.dangerTint,
    loaded: isSounding(playback) ? fill : tint,
  }[content];
}

export const ClipPad = memo(function ClipPad({
  row,
  col,
  layout,
}: Pad & { layout: GridLayout }): ReactNode {
  const session = useSession();
  const router = useRouter();
  const palette = usePalette();
  const pad = { row, col };
  const view = usePadView(pad);
  const clip = view.clip ?? undefined;
  const [taps] = useState(createPadTaps);

  const tap = (): UndoTap | null => tapPad(session, pad);
  const openGenerate = (): void => router.navigate(`/generate?row=${row}&col=${col}`);
  const openEditor = (): void => clip && router.navigate(`/clip?id=${clip.id}`);

  const actions: KeyAction[] = [
    { name: 'activate', label: isLoaded(clip) ? 'Play or stop' : 'Generate', run: tap },
    { name: 'longpress', label: 'Generate with a prompt', run: openGenerate },
    ...(isLoaded(clip) ? [{ name: 'edit', label: 'Edit clip', run: openEditor }] : []),
  ];

  return (
    <GridKey
      testID={`pad-${row}-${col}`}
      label={padLabel(pad, view)}
      actions={actions}
      onTouchDown={(atMs) => {
        taps.touchDown(atMs);
        if (isLoaded(clip)) session.playback.preload([clip]);
      }}
      onRelease={(atMs) => taps.release(atMs, { tap, onDoubleTap: openEditor })}
      onHold={openGenerate}
      style={{ borderRadius: layout.cornerRadius, backgroundColor: groundOf(view, col, palette) }}
    >
      {isLoaded(clip) && <ClipFace clip={clip} view={view} layout={layout} />}
      {view.content !== 'loaded' && (
        <StatusFace content={view.content} col={col} padSize={layout.padSize} />
      )}
    </GridKey>
  );
});
