import type { MidiBytes } from '../midiDriver';
import { sysEx } from '../midiMessages';

import { APC40, APC40_MKII } from './apc40s';
import { LAUNCHPAD_MINI_MK3, LAUNCHPAD_MK2, LAUNCHPAD_PRO_MK3, LAUNCHPAD_X } from './launchpads';
import type { Profile } from './profile';
import { PUSH_2 } from './push2';

const PROFILES = [
  LAUNCHPAD_MINI_MK3,
  LAUNCHPAD_X,
  LAUNCHPAD_PRO_MK3,
  LAUNCHPAD_MK2,
  APC40,
  APC40_MKII,
  PUSH_2,
];

const NON_REAL_TIME = 0x7e;
const ANY_DEVICE = 0x7f;
const FIRST_DEVICE = 0x00;
const GENERAL_INFORMATION = 0x06;
const IDENTITY_REQUEST = 0x01;
const IDENTITY_REPLY = 0x02;

/** Akai documents only the second form. */
export const DEVICE_INQUIRIES = [ANY_DEVICE, FIRST_DEVICE].map((device) =>
  sysEx(NON_REAL_TIME, device, GENERAL_INFORMATION, IDENTITY_REQUEST),
);

export function profileByName(deviceName: string): Profile | undefined {
  return PROFILES.find(({ namePattern }) => namePattern.test(deviceName));
}

/** Only for a device whose name says nothing: sources disagree on what a Launchpad X replies. */
export function profileByInquiryReply([, kind, , group, command, ...identity]: MidiBytes):
  Profile | undefined {
  if (kind !== NON_REAL_TIME || group !== GENERAL_INFORMATION || command !== IDENTITY_REPLY)
    return undefined;
  return PROFILES.find((profile) =>
    profile.identity.every((byte, index) => byte === identity[index]),
  );
}
