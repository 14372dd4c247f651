import { BASS_FIGURES } from '@/src/composer/figures/bassFigures';
import { KEYS_FIGURES, PAD_FIGURES } from '@/src/composer/figures/chordFigures';
import { DRUM_FIGURES, GUEST_LINES } from '@/src/composer/figures/drumFigures';
import { EFFECT_LINES } from '@/src/composer/figures/effectFigures';
import { LEAD_FIGURES, VOCAL_FIGURES } from '@/src/composer/figures/hookFigures';
import { PERCUSSION_PLAYERS } from '@/src/composer/figures/percussionFigures';
import { readProgression } from '@/src/composer/harmony/romanNumerals';
import { barOf } from '@/src/composer/rhythm/notation';
import { chordName } from '@/src/music/chordNames';
import { chordPitchClasses } from '@/src/music/chords';
import { KEY_MODES } from '@/src/music/key';
import { METERS, stepsPerBar } from '@/src/music/meter';

import { STYLES } from './styles';

const styles = Object.values(STYLES);

const partLines = [
  ...[BASS_FIGURES, LEAD_FIGURES, KEYS_FIGURES, PAD_FIGURES, VOCAL_FIGURES]
    .flatMap(Object.values)
    .flatMap(({ lines = [] }) => lines),
  ...Object.values(EFFECT_LINES).map(([firstBar]) => firstBar),
];
const drumLines = [
  ...styles.flatMap(({ Drums }) => [
    Drums.lanes,
    Drums.secondBar ?? [],
    Drums.sometimes ?? [],
    ...Drums.fills,
  ]),
  ...Object.values(DRUM_FIGURES),
  ...Object.values(PERCUSSION_PLAYERS),
]
  .flat()
  .map(([line]) => line);

const progressions = styles.flatMap((style) =>
  KEY_MODES.flatMap((mode) =>
    style.progressions[mode].map((symbols) => ({ symbols, key: { root: 'C', mode } })),
  ),
);
const chords = progressions.flatMap(({ symbols, key }) =>
  symbols.split(' ').map((symbol) => ({ symbol, key, chord: readProgression(symbol)[0] })),
);

describe('rhythm tables', () => {
  test('every line is one bar long in each meter', () => {
    const fits = (line) =>
      METERS.every((meter) => barOf(line, meter).length === stepsPerBar(meter));
    const lines = [
      ...partLines,
      ...drumLines,
      ...Object.values(GUEST_LINES),
      ...Object.values(EFFECT_LINES).flat(),
    ];
    expect(lines.filter((line) => !fits(line))).toEqual([]);
  });

  test("every part's line has a defining hit early enough for one bar of half time", () => {
    const isAnchored = (line) =>
      METERS.every((meter) =>
        barOf(line, meter)
          .slice(0, stepsPerBar(meter) / 2)
          .includes('X'),
      );
    expect(partLines.filter((line) => !isAnchored(line))).toEqual([]);
  });
});

describe('chord tables', () => {
  test('every progression divides four bars', () => {
    expect(progressions.filter(({ symbols }) => 4 % readProgression(symbols).length !== 0)).toEqual(
      [],
    );
  });

  test('a numeral is lower case exactly when its chord is minor', () => {
    const isMinor = ({ chord, key }) => chordName({ ...chord, shape: 'triad' }, key).endsWith('m');
    expect(chords.filter((entry) => isMinor(entry) !== /^[iv]/.test(entry.symbol))).toEqual([]);
  });

  test('a symbol says "maj" exactly when the key makes its seventh major', () => {
    const isMislabelled = ({ symbol, chord, key }) =>
      symbol.includes('maj') !== chordName(chord, key).includes('maj');
    expect(chords.filter(isMislabelled)).toEqual([]);
  });

  test('no chord has a flat ninth or a tritone over its root', () => {
    const isHarsh = ({ chord, key }) => {
      const [root, ...others] = chordPitchClasses(chord, key);
      return others.some((tone) => [1, 6].includes((tone - root + 12) % 12));
    };
    expect(chords.filter(isHarsh)).toEqual([]);
  });
});
