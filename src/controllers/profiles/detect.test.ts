import { fromHex } from '@/test/hexBytes';

import { profileByInquiryReply, profileByName } from './detect';

test.each([
  ['Focusrite - Novation Launchpad Mini MK3', 'Launchpad Mini MK3'],
  ['LPMiniMK3 MIDI Out', 'Launchpad Mini MK3'],
  ['Launchpad X LPX MIDI Out', 'Launchpad X'],
  ['launchpad pro mk3', 'Launchpad Pro MK3'],
  ['Launchpad MK2 3', 'Launchpad MK2'],
  ['Akai APC40', 'APC40'],
  ['Akai Professional APC40 mkII', 'APC40 mkII'],
  ['Ableton Push 2', 'Push 2'],
])('"%s" is a %s', (name, label) => {
  expect(profileByName(name).label).toBe(label);
});

test.each(['Launchpad Mini', 'Launchpad Pro', 'Launchkey Mini MK3', 'Keystation 49'])(
  '"%s" has no profile',
  (name) => {
    expect(profileByName(name)).toBeUndefined();
  },
);

test.each([
  ['Launchpad Mini MK3', 'F0 7E 00 06 02 00 20 29 13 01 00 00 00 01 02 03 F7'],
  ['Launchpad X', 'F0 7E 00 06 02 00 20 29 03 01 00 00 00 01 02 03 F7'],
  ['Launchpad Pro MK3', 'F0 7E 00 06 02 00 20 29 23 01 00 00 00 01 02 03 F7'],
  ['Launchpad MK2', 'F0 7E 00 06 02 00 20 29 69 00 00 00 00 01 02 03 F7'],
  ['APC40', `F0 7E 00 06 02 47 73 00 19 ${'00 '.repeat(25)}F7`],
  ['APC40 mkII', `F0 7E 00 06 02 47 29 00 19 ${'00 '.repeat(25)}F7`],
  ['Push 2', 'F0 7E 01 06 02 00 21 1D 67 32 02 00 01 00 2F 00 00 00 00 00 00 01 F7'],
])('a %s is known by its reply to a device inquiry', (label, reply) => {
  expect(profileByInquiryReply(fromHex(reply)).label).toBe(label);
});
