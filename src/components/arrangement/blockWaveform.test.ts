import { blockWaveform } from './blockWaveform';

/** One hit at the start of a loop that is four lines wide. */
const PEAKS = [1, 0, 0, 0];
const VIEW = { loopWidth: 12, offsetX: 0, fromX: 0, toX: 36, height: 12 };

/** Each run as its lines: "|" for the hit and "." for silence. */
function drawn(view) {
  return blockWaveform(PEAKS, { ...VIEW, ...view }).map(({ path }) =>
    path
      .match(/v[\d.]+/g)
      .map((line) => (line === 'v10.0' ? '|' : '.'))
      .join(''),
  );
}

describe('a block’s waveform', () => {
  it('keeps the first pass apart from the repeats', () => {
    expect(drawn({})).toEqual(['|...', '|...|...']);
  });

  it('starts inside the clip when the block does', () => {
    expect(drawn({ offsetX: 6, toX: 18 })).toEqual(['..', '|...']);
  });

  it('draws only the part asked for', () => {
    expect(drawn({ fromX: 21, toX: 30 })).toEqual(['.|.']);
  });
});
