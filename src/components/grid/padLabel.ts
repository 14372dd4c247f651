import type { PadView } from '@/src/actions/padView';
import { formatBars } from '@/src/components/format';
import { CATEGORIES } from '@/src/music/categories';
import type { PlayState } from '@/src/playback/playbackState';
import { playedBars, type Pad } from '@/src/project/queries';

const CONTENT_WORDS = {
  empty: 'Empty',
  queued: 'Queued',
  generating: 'Generating',
  failed: 'Failed',
};

const PLAYBACK_WORDS: Record<PlayState, string> = {
  stopped: 'Loaded',
  starting: 'Queued to play',
  playing: 'Playing',
  stopping: 'Queued to stop',
};

const BADGE_WORDS = { preview: 'preview', upgrade: 'preview, upgrade available' };
export const MISMATCH_WORDS = 'key or tempo mismatch';

function detailsOf({ clip, content, ...view }: PadView): (string | false | null | undefined)[] {
  if (content !== 'loaded') return [CONTENT_WORDS[content], content === 'failed' && clip?.error];
  return [
    PLAYBACK_WORDS[view.playback],
    clip?.name,
    clip && formatBars(playedBars(clip)),
    view.sourceBadge && BADGE_WORDS[view.sourceBadge],
    view.hasMismatch && MISMATCH_WORDS,
    view.isRegenerating && 'regenerating',
  ];
}

/** All that a pad shows, in words: "Drums row 1, Loaded, Open hats, 2 bars, preview". */
export function padLabel({ row, col }: Pad, view: PadView): string {
  return [`${CATEGORIES[col]} row ${row + 1}`, ...detailsOf(view)].filter(Boolean).join(', ');
}
