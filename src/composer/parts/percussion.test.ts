import { composeByRules } from '@/src/composer/composeByRules';
import { PERCUSSION_PIECES } from '@/src/music/drumPieces';
import { pitchesOf } from '@/test/composing/noteMeasures';
import { composeAcrossStyles } from '@/test/composing/sampleRows';

async function piecesPlayed(prompt) {
  const clips = await composeAcrossStyles(composeByRules, 'Perc', prompt, 24);
  return [...new Set(clips.flatMap(pitchesOf))];
}

test('Perc plays no piece of the drum kit, even when asked to', async () => {
  const played = await piecesPlayed('kick and snare');
  expect(Object.values(PERCUSSION_PIECES)).toEqual(expect.arrayContaining(played));
});

test('naming an instrument gets that one alone', async () => {
  expect(await piecesPlayed('more cowbell')).toEqual([PERCUSSION_PIECES.cowbell]);
});

test('refusing an instrument leaves it out', async () => {
  expect(await piecesPlayed('no shakers')).not.toContain(PERCUSSION_PIECES.shaker);
});
