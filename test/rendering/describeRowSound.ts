import { STYLE_IDS } from '@/src/composer/styleNames';
import { KEY_MODES, KEY_ROOTS } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { MAX_BPM, MIN_BPM } from '@/src/music/time';
import type { Compose } from '@/test/composing/composeRow';

import { measureRow, type MeasuredClip, type MeasuredRow } from './measureRow';

/** One for each style. To keep the rendering short, most are fast and the slowest is one bar long. */
const TEMPOS = [124, 203, MAX_BPM, 174, 133, 187, 229, 161, MIN_BPM, 211, 197, 149];

const ROWS = STYLE_IDS.map((style, index) => ({
  style,
  bpm: TEMPOS[index],
  ...(TEMPOS[index] === MIN_BPM && { bars: 1 as const }),
  meter: METERS[index % METERS.length],
  key: { root: KEY_ROOTS[index], mode: KEY_MODES[index % 3 === 0 ? 0 : 1] },
}));

/** Length, level, seam and low end of whole rendered rows. */
export function describeRowSound(compose: Compose, { rowCount = ROWS.length } = {}): void {
  describe.each(ROWS.slice(0, rowCount))('a $style row in $meter at $bpm BPM', (fields) => {
    let row: MeasuredRow;
    const clipsThatFail = (check: (clip: MeasuredClip) => boolean): MeasuredClip[] =>
      row.clips.filter((clip) => !check(clip));

    beforeAll(async () => {
      row = await measureRow(compose, fields, fields.bpm);
    });

    test('has clips of exactly their length', () => {
      expect(clipsThatFail((clip) => clip.spareFrames === 0)).toEqual([]);
    });

    test('has no clip near full scale', () => {
      expect(clipsThatFail((clip) => clip.peakDb < -9)).toEqual([]);
    });

    test('has no DC', () => {
      expect(clipsThatFail((clip) => clip.dcOffset < 0.001)).toEqual([]);
    });

    test('has no click at any seam', () => {
      expect(clipsThatFail((clip) => clip.seamRatio < 1.5)).toEqual([]);
    });

    test('peaks between -9 and -3 dBFS, with the sidechain on or off', () => {
      expect(Math.min(...row.peaksDb)).toBeGreaterThan(-9);
      expect(Math.max(...row.peaksDb)).toBeLessThan(-3);
    });

    test('has every part loud enough to hear', () => {
      expect(
        clipsThatFail((clip) => clip.loudestRmsDb > (clip.category === 'FX' ? -46 : -40)),
      ).toEqual([]);
    });

    test('leaves the range under 120 Hz to Drums and Bass', () => {
      const mayBeLow = ({ category }: MeasuredClip): boolean =>
        category === 'Drums' || category === 'Bass';
      expect(clipsThatFail((clip) => mayBeLow(clip) || clip.shareUnder120Hz < 0.02)).toEqual([]);
    });
  });
}
