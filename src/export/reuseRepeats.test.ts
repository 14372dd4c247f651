import { createSilence } from '@/src/dsp/stereoAudio';
import { framesIn } from '@/test/playback/signals';

import { reuseRepeats } from './reuseRepeats';

const FORTY_SECONDS = createSilence(framesIn(40));

/** The pieces that had to be mixed, of a song whose pieces are letters. Two can be kept at once. */
async function mixedOf(song) {
  const pieces = [...song].map((soundKey) => ({ soundKey }));
  let mixed = '';
  const mixPiece = reuseRepeats(pieces, async ({ soundKey }) => {
    mixed += soundKey;
    return FORTY_SECONDS;
  });
  for (const piece of pieces) await mixPiece(piece);
  return mixed;
}

it('mixes a piece once, however often it comes back', async () => {
  expect(await mixedOf('ababab')).toBe('ab');
});

it('keeps no more than a minute and a half', async () => {
  expect(await mixedOf('abcabc')).toBe('abcc');
});

it('keeps nothing that will not come again', async () => {
  expect(await mixedOf('aabcdcd')).toBe('abcd');
});
