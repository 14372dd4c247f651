import { fromHex, toHex } from '@/test/hexBytes';

import { pressedOnController } from '../presses';
import { createStreamParser } from '../streamParser';

import { APC40, APC40_MKII } from './apc40s';
import { LAUNCHPAD_MINI_MK3, LAUNCHPAD_MK2, LAUNCHPAD_PRO_MK3, LAUNCHPAD_X } from './launchpads';
import { PUSH_2 } from './push2';

const PROGRAMMER_LAYOUT = {
  corners: '90 51 7F 90 58 7F 90 0B 7F 90 12 7F',
  topAndBottomScenes: 'B0 59 7F B0 13 7F',
  releasesAndNoise: '90 51 00 80 51 40 B0 59 00 A0 51 40 D0 40 F8',
  lights: { off: '90 49 00', dim: '90 49 0E', bright: '90 49 0D', failed: '90 49 05' },
  frames: { pulsing: ['92 49 0D'], blinking: ['90 49 0E 91 49 0D'] },
};

const VECTORS = [
  {
    ...PROGRAMMER_LAYOUT,
    profile: LAUNCHPAD_MINI_MK3,
    port: 1,
    enter: 'F0 00 20 29 02 0D 0E 01 F7',
    leave: 'F0 00 20 29 02 0D 0E 00 F7',
  },
  {
    ...PROGRAMMER_LAYOUT,
    profile: LAUNCHPAD_X,
    port: 1,
    enter: 'F0 00 20 29 02 0C 0E 01 F7',
    leave: 'F0 00 20 29 02 0C 0E 00 F7',
  },
  {
    ...PROGRAMMER_LAYOUT,
    profile: LAUNCHPAD_PRO_MK3,
    port: 0,
    enter: 'F0 00 20 29 02 0E 0E 01 F7',
    leave: 'F0 00 20 29 02 0E 0E 00 F7',
  },
  {
    ...PROGRAMMER_LAYOUT,
    profile: LAUNCHPAD_MK2,
    port: 0,
    enter: 'F0 00 20 29 02 18 22 00 F7',
    leave: 'F0 00 20 29 02 18 0E 00 F7',
    topAndBottomScenes: '90 59 7F 90 13 7F',
    releasesAndNoise: '90 51 00 B0 68 00',
  },
  {
    profile: APC40,
    port: 0,
    enter: 'F0 47 7F 73 60 00 04 41 01 00 00 F7',
    leave: 'F0 47 7F 73 60 00 04 40 01 00 00 F7',
    corners: '90 35 7F 97 35 7F 90 39 7F 97 39 7F',
    topAndBottomScenes: '90 52 7F 90 56 7F',
    releasesAndNoise: '80 35 7F 90 33 7F B2 07 7F',
    lights: { off: '92 36 00', dim: '92 36 05', bright: '92 36 01', failed: '92 36 03' },
    frames: { pulsing: ['92 36 05', '92 36 00'], blinking: ['92 36 01', '92 36 05'] },
  },
  {
    profile: APC40_MKII,
    port: 0,
    enter: 'F0 47 7F 29 60 00 04 41 01 00 00 F7',
    leave: 'F0 47 7F 29 60 00 04 40 01 00 00 F7',
    corners: '90 20 7F 90 27 7F 90 00 7F 90 07 7F',
    topAndBottomScenes: '90 52 7F 90 56 7F',
    releasesAndNoise: '80 20 7F 90 33 7F B2 07 7F',
    lights: { off: '90 1A 00', dim: '90 1A 0E', bright: '90 1A 0D', failed: '90 1A 05' },
    frames: { pulsing: ['90 1A 0E', '90 1A 00'], blinking: ['90 1A 0D', '90 1A 0E'] },
  },
  {
    profile: PUSH_2,
    port: 0,
    enter: 'F0 00 21 1D 01 01 0A 00 F7',
    leave: '',
    corners: '90 5C 7F 90 63 7F 90 24 7F 90 2B 7F',
    topAndBottomScenes: 'B0 2B 7F B0 24 7F',
    releasesAndNoise: '80 5C 00 90 00 7F D0 40 FE',
    lights: { off: '90 56 00', dim: '90 56 0E', bright: '90 56 0D', failed: '90 56 05' },
    frames: { pulsing: ['90 56 00 9A 56 0D'], blinking: ['90 56 0E 9E 56 0D'] },
  },
];

function pressed(profile, hex) {
  return createStreamParser()(fromHex(hex)).flatMap(
    (message) => pressedOnController(profile, message) ?? [],
  );
}

/** What lights the pad at row 1, column 2. */
function lightHex(profile, light, tick = 0) {
  const button = profile.buttons.find(({ control }) => control.row === 1 && control.col === 2);
  return toHex(profile.light(button, light, tick).flat());
}

describe.each(VECTORS)('$profile.label', ({ profile, ...vectors }) => {
  const bottom = profile.rows - 1;

  test('uses the right port', () => {
    expect(profile.portIndex).toBe(vectors.port);
  });

  test('enters its mode', () => {
    expect(toHex(profile.enter[0])).toBe(vectors.enter);
  });

  test('leaves its mode', () => {
    expect(toHex(profile.leave.flat())).toBe(vectors.leave);
  });

  test('its corners are the corners on screen', () => {
    expect(pressed(profile, vectors.corners).map(({ row, col }) => `${row},${col}`)).toEqual([
      '0,0',
      '0,7',
      `${bottom},0`,
      `${bottom},7`,
    ]);
  });

  test('its scene buttons run from top to bottom', () => {
    expect(pressed(profile, vectors.topAndBottomScenes)).toEqual([
      { type: 'scene', row: 0 },
      { type: 'scene', row: bottom },
    ]);
  });

  test('releases, pressure and unmapped controls press nothing', () => {
    expect(pressed(profile, vectors.releasesAndNoise)).toEqual([]);
  });

  test.each(['off', 'dim', 'bright'])('lights a pad %s', (look) => {
    expect(lightHex(profile, { colour: 'yellow', look })).toBe(vectors.lights[look]);
  });

  test('lights a failed pad red', () => {
    expect(lightHex(profile, { colour: 'red', look: 'bright' })).toBe(vectors.lights.failed);
  });

  test.each(['pulsing', 'blinking'])('animates a %s pad', (look) => {
    const frames = [0, 1, 2, 3].map((tick) => lightHex(profile, { colour: 'yellow', look }, tick));

    expect([...new Set(frames)]).toEqual(vectors.frames[look]);
  });
});

test.each([
  { profile: LAUNCHPAD_PRO_MK3, hex: 'B0 14 7F', control: { type: 'playOrStop' } },
  { profile: PUSH_2, hex: 'B0 55 7F', control: { type: 'playOrStop' } },
  { profile: APC40, hex: '90 5B 7F', control: { type: 'play' } },
  { profile: APC40, hex: '90 5C 7F', control: { type: 'stop' } },
  { profile: APC40, hex: '92 34 7F', control: { type: 'stopColumn', col: 2 } },
  { profile: APC40, hex: '90 5F 7F', control: { type: 'moveRows', by: 1 } },
  { profile: APC40_MKII, hex: '90 5B 7F', control: { type: 'playOrStop' } },
  { profile: APC40_MKII, hex: '92 34 7F', control: { type: 'stopColumn', col: 2 } },
  { profile: APC40_MKII, hex: '90 5F 7F', control: { type: 'moveRows', by: 1 } },
])('$profile.label reads $hex as $control.type', ({ profile, hex, control }) => {
  expect(pressed(profile, hex)).toEqual([control]);
});

test('a soft press on a velocity-sensing pad counts', () => {
  expect(pressed(LAUNCHPAD_X, '90 51 01')).toEqual([{ type: 'pad', row: 0, col: 0 }]);
});

test('Push 2 is given the column colours', () => {
  expect(PUSH_2.enter.map(toHex)).toEqual(
    expect.arrayContaining([
      'F0 00 21 1D 01 01 03 09 7F 01 54 00 00 00 7E 00 F7',
      'F0 00 21 1D 01 01 03 0A 59 00 1D 00 00 00 7E 00 F7',
    ]),
  );
});

test('Push 2 applies its palette last', () => {
  expect(toHex(PUSH_2.enter.at(-1))).toBe('F0 00 21 1D 01 01 05 F7');
});
