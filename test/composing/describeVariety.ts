import type { ClipContext, Composition } from '@/src/composer/clipContext';
import { STYLE_IDS, type StyleId } from '@/src/composer/styleNames';
import { CATEGORIES, type Category } from '@/src/music/categories';
import { buildContext } from '@/test/buildContext';

import type { Compose } from './composeRow';
import { atUsualTempo, inTurn, seedsUpTo } from './sampleRows';

const SEEDS = 50;
export const MOST_REPEATS = 10;

/** Their Bass is a drone, or the one figure that makes the style what it is. */
const STYLES_WITH_A_FIXED_BASS: readonly StyleId[] = [
  'trance',
  'synthwave',
  'reggaeton',
  'ambient',
];
/** One unbroken note, which only its noise sets apart from the next take. */
const DRONING_EFFECTS = ['vinyl', 'rain', 'wind', 'shimmer'];

function fingerprint({ notes, sound }: Composition): string {
  return [sound.voice, ...notes.map(({ step, pitch }) => `${step}:${pitch}`)].join();
}

/** How many of fifty seeds repeat an earlier one's onsets, pitches and voice. */
export async function countRepeats(compose: Compose, context: ClipContext): Promise<number> {
  const clips = await inTurn(seedsUpTo(SEEDS), (seed) => compose(context, seed));
  const patterns = clips.filter(({ sound }) => !DRONING_EFFECTS.includes(sound.voice));
  return patterns.length - new Set(patterns.map(fingerprint)).size;
}

interface Sample {
  styles?: readonly StyleId[];
  columns?: readonly Category[];
}

export function describeVariety(
  compose: Compose,
  { styles = STYLE_IDS, columns = CATEGORIES }: Sample = {},
): void {
  describe.each(styles)('fifty seeds of %s', (style) => {
    const varied = columns.filter(
      (category) => category !== 'Bass' || !STYLES_WITH_A_FIXED_BASS.includes(style),
    );

    test.each(varied)('give at least forty different %s clips', async (category) => {
      const context = buildContext({ ...atUsualTempo(style), category });
      expect(await countRepeats(compose, context)).toBeLessThanOrEqual(MOST_REPEATS);
    });
  });
}
