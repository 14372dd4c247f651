import { DRUMS_COL } from '@/src/audio/mixRules';
import { buildClip, buildProject } from '@/test/builders';

import { SILENT, toggleClip } from './launcher';
import { likelyClips } from './likelyClips';

/** One eight-bar clip in every row. */
function fullColumn(bpm, col = 4) {
  const document = buildProject({ bpm });
  const clips = document.scenes.map((_, row) => buildClip(document, { row, col, bars: 8 }));
  return { ...document, clips };
}

function likelyRows(document, playingRow) {
  return likelyClips(toggleClip(SILENT, document.clips[playingRow]), document).map(
    ({ row }) => row,
  );
}

describe('the clips likely to be launched next', () => {
  it('are those of the nearest rows, the lower one first', () => {
    expect(likelyRows(fullColumn(120), 2)).toEqual([3, 1, 4, 0, 5, 6, 7]);
  });

  it('stop at 96 MB, which is five clips of 48 seconds', () => {
    expect(likelyRows(fullColumn(40), 0)).toEqual([1, 2, 3, 4, 5]);
  });

  it('count the duck envelopes of drums, which would overfill the cache and reload for ever', () => {
    expect(likelyRows(fullColumn(40, DRUMS_COL), 0)).toEqual([1, 2, 3]);
  });

  it('are none while the grid is silent', () => {
    expect(likelyClips(SILENT, fullColumn(120))).toEqual([]);
  });
});
