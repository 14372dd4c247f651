import { formatBpm } from '@/src/components/format';
import { keyName } from '@/src/music/key';
import { hasKeyMismatch, hasTempoMismatch } from '@/src/project/mismatch';
import { keyOf } from '@/src/project/queries';
import type { Clip, Project } from '@/src/project/records';

function phrase(preposition: string, values: string[]): string[] {
  return values.length === 0 ? [] : [`${preposition} ${[...new Set(values)].join(' or ')}`];
}

/** How these clips differ from the project: "in A minor at 120 BPM", or nothing if they do not. */
export function describeMismatch(clips: Clip[], project: Project): string {
  const keys = clips
    .filter((clip) => hasKeyMismatch(clip, project))
    .map(({ madeIn }) => keyName(keyOf(madeIn)));
  const tempos = clips
    .filter((clip) => hasTempoMismatch(clip, project))
    .map(({ madeIn }) => formatBpm(madeIn.bpm));
  return [...phrase('in', keys), ...phrase('at', tempos)].join(' ');
}
