import { KEY_ROOTS } from '@/src/music/key';
import { average } from '@/src/music/statistics';
import { buildContext } from '@/test/buildContext';

import { harmonizeBars } from './barHarmony';
import { registerOf } from './registers';
import { readProgression } from './romanNumerals';
import { leadVoices } from './voicings';

function inEveryKey(symbols, category, size) {
  const register = registerOf(category, 0);
  return KEY_ROOTS.flatMap((root) => {
    const context = buildContext({
      key: { root, mode: 'minor' },
      chords: readProgression(symbols),
      bars: 4,
    });
    const harmony = harmonizeBars(context, register);
    const voicings = leadVoices(harmony, {
      size,
      topPitch: register.high - 3,
      spacingSemitones: 4,
    });
    return voicings.map((voicing, bar) => ({
      voicing,
      previous: voicings[bar - 1],
      tones: harmony[bar].tones,
    }));
  });
}

test('voices move about a step from chord to chord', () => {
  const moves = inEveryKey('i VI III VII', 'Melody', 3)
    .filter(({ previous }) => previous)
    .flatMap(({ voicing, previous }) =>
      voicing.map((pitch, voice) => Math.abs(pitch - previous[voice])),
    );
  expect(average(moves)).toBeLessThan(2);
});

test('keys always play the third, which says whether a chord is major or minor', () => {
  const lacksThird = ({ voicing, tones }) => !voicing.some((pitch) => pitch % 12 === tones[1]);
  expect(inEveryKey('i9 iv9 VImaj7 v7', 'Melody', 4).filter(lacksThird)).toEqual([]);
});

test('no second is stacked below middle C', () => {
  const isMuddy = ({ voicing }) =>
    voicing.some((pitch, voice) => pitch < 60 && voicing[voice + 1] - pitch < 3);
  expect(inEveryKey('i11 iv9 VImaj7 v7', 'Pad', 5).filter(isMuddy)).toEqual([]);
});
